import { parseText } from '../../test/parseText';

describe('bridge warning', () => {
  it('takes its bridge and place from the capcode', () => {
    expect(parseText('SPOED AMBU', ['0421148'])).toMatchObject({
      service: 'ambulance',
      messageType: 'dispatch',
      incidentType: 'bridgeWarning',
      readableText: 'Ambulance passeert brug',
      place: 'Appingedam',
      siteName: 'Eelwerderbrug',
      street: null,
      locationPrecision: 'place',
    });
  });

  it('names every bridge that is paged', () => {
    expect(parseText('SPOEDAMBU', ['0421127', '0421181'])!.siteName).toBe(
      'Oosterhavenbrug en Gideonbrug',
    );
  });

  it('takes the bridge from the text when the capcode is lost', () => {
    expect(parseText('SPOEDAMBU KNIJPSBRUG', ['2029570'])!.place).toBe(
      'Hoogezand',
    );
  });

  it('drops a namesake bridge in another province', () => {
    expect(parseText('SPOEDAMBU EMMABRUG', ['0302220'])).toBeNull();
  });

  it('keeps the address of a dispatch that is copied to a keeper', () => {
    expect(
      parseText('P 1 BNN-01 BR woning Kruispad Ten Boer', ['0400400']),
    ).toMatchObject({ incidentType: 'buildingFire', place: 'Ten Boer' });
  });

  it.each(['Fijne feestdagen', 'Ambu is gepasseerd'])(
    'reads "%s" as a notice',
    text => {
      expect(parseText(text, ['0421148'])).toMatchObject({
        messageType: 'notice',
        readableText: text,
      });
    },
  );
});
