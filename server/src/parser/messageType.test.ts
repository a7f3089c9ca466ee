import { parseText } from '../../test/parseText';

const OFFICER_CAPCODES = ['0400111'];

describe('messageType', () => {
  it.each([
    ['P 1 (Intrekken Alarm Brw) BR woning Hereweg Groningen', 'cancellation'],
    ['P 1 BNN-01 BR woning Hereweg Groningen Inzet vervalt!', 'cancellation'],
    ['P 1 BNN-01 BR woning Hereweg Groningen ingetrokken', 'cancellation'],
    [
      'P 1 BNN-01 BR woning (vervallen inzet) Hereweg Groningen',
      'cancellation',
    ],
    ['P 1 BNN-01 BR gebouw (vervallen pand) Hereweg Groningen', 'dispatch'],
    ['HELI WORDT GEANNULEERD', 'cancellation'],
    ['P 3 OEFENING BNN-09 BR gebouw Hereweg Groningen', 'exercise'],
    [
      'P 3 BNN-09 (Middel BR) BR gebouw oefening!!! Hereweg Groningen',
      'exercise',
    ],
    ['P 2 BNN-01 Testmelding Kazerne Sontweg Groningen', 'test'],
    ['P 2 Graag contact meldkamer BR gebouw Hereweg Groningen', 'notice'],
    ['Fijne dienst', 'notice'],
    ['TS 011532 weer inzetbaar', 'notice'],
    ['Hereweg Groningen afgesloten tot 17:00', 'notice'],
    ['Nabespreking brand Hereweg Groningen om 20:00', 'notice'],
    ['INZET WINSCHOTEN', 'dispatch'],
    ['Kazernealarm', 'dispatch'],
  ])('reads "%s" as %s', (text, messageType) => {
    expect(parseText(text, OFFICER_CAPCODES)!.messageType).toBe(messageType);
  });

  it('reads a last fragment with vehicle numbers as a dispatch', () => {
    expect(parseText('sum Gr 011532 013493')!.messageType).toBe('dispatch');
  });

  it('ignores a negated word', () => {
    expect(
      parseText('P 1 BNN-01 BR woning Hereweg Groningen 011831 geen oefening')!
        .messageType,
    ).toBe('dispatch');
  });

  it.each([
    'P 1 BNN-01 (Contact MKB) BR woning Hereweg Groningen',
    'P 2 BNN-01 BR buiten Hereweg Groningen 013593 graag contact MKB',
    'A2 Hereweg Groningen (gaarne contact MKA)',
    'MMT INZET, GRAAG BELLEN',
    'GRIP 1 Eemshaven, graag contact meldkamer',
  ])('ignores the contact request in the dispatch "%s"', text => {
    expect(parseText(text, OFFICER_CAPCODES)!.messageType).toBe('dispatch');
  });

  it.each([
    'P 1 BNN-01 BR kantoor Contact Center Noord Hereweg Groningen',
    'A1 GGD Test Locatie Hereweg Groningen',
  ])('ignores the site name in "%s"', text => {
    expect(parseText(text)!.messageType).toBe('dispatch');
  });
});
