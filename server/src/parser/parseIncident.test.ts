import { createUnitIndex } from '@torenwacht/common/units';
import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';
import { parseText } from '../../test/parseText';
import { parseIncident } from './parseIncident';
import { createTextMessage } from './textMessage';

const FIRE_TEXT = 'P 2 BNN-02 BR buiten Tammingasingel Winsum Gr 011532';

describe('parseIncident', () => {
  it('fills every field of a fire dispatch', () => {
    const incident = parseText(FIRE_TEXT, ['0401691', '0401998'])!;

    expect(incident).toEqual({
      id: expect.stringMatching(/^[0-9a-f]{24}$/),
      eventId: incident.id,
      receivedAt: '2026-01-10T20:50:00.000Z',
      dispatchedAt: '2026-01-10T20:50:00.000Z',
      rawText: FIRE_TEXT,
      readableText: 'Buitenbrand',
      service: 'fire',
      priority: 2,
      incidentType: 'outdoorFire',
      messageType: 'dispatch',
      escalationLevel: null,
      gripLevel: null,
      place: 'Winsum',
      municipality: 'Het Hogeland',
      street: 'Tammingasingel',
      siteName: null,
      isOutsideProvince: false,
      lat: 53.32376,
      lon: 6.52021,
      locationPrecision: 'street',
      capcodes: ['0401691', '0401998'],
      vehicleNumbers: ['01-1532'],
    });
  });

  it('drops a message without text', () => {
    expect(parseText(' ', ['0401691'])).toBeNull();
  });

  it('replaces characters that PostgreSQL cannot store', () => {
    expect(parseText('Proef\0alarm', ['0401691'])!.rawText).toBe('Proef alarm');
  });
});

describe('id', () => {
  it('ignores letter case, spacing and capcode order', () => {
    const variant = FIRE_TEXT.toUpperCase().replace(' ', '  ');

    expect(parseText(variant, ['0401998', '0401691'])!.id).toBe(
      parseText(FIRE_TEXT, ['0401691', '0401998'])!.id,
    );
  });

  it('differs between equal warnings to two bridges', () => {
    expect(parseText('SPOED AMBU', ['0421148'])!.id).not.toBe(
      parseText('SPOED AMBU', ['0421170'])!.id,
    );
  });

  it('does not depend on masked digits', () => {
    expect(parseText('Bel 0612345678', ['0400111'])!.id).toBe(
      parseText('Bel 0687654321', ['0400111'])!.id,
    );
  });
});

describe('province filter', () => {
  it.each([
    [
      'its place, with only a group capcode',
      'P 1 BNN-01 BR woning Herestraat Groningen',
      ['2029570'],
    ],
    ['its place in free text', 'INZET WINSCHOTEN', ['0402198']],
    [
      'a ride of another region to the province',
      'B2 UMCG Hanzeplein GRONGN : 15220',
      ['1520999'],
    ],
    ['a vehicle', 'P 1 BNN-01 BR bos Bosweg Gasselte 038293 010186', []],
    ['a station', 'Inzet vervalt!', ['0401718']],
    ['an officer', 'MMT INZET', ['0420551']],
    ['a lifeboat', 'Prio 1: Contact KWC', ['1735402']],
    ['a Groningen capcode that the table lacks', 'SPOED AMBU', ['0421183']],
  ])('keeps a message for %s', (_reason, text, capcodes) => {
    expect(parseText(text, capcodes)).not.toBeNull();
  });

  it.each([
    ['the salvage code', 'P 2 BNN-03 Nacontrole Kerkweg Meppel', ['0400032']],
    ['the ambulance monitor', 'HELI INZET', ['0402198']],
    ['the fire monitor', 'P 1 BNN-01 BR woning Brink Roden', ['0401998']],
    ['the test code', 'TESTOPROEP MOB', ['0401999']],
    ['a group capcode', 'SPOED AMBU', ['2029570']],
    ['a helicopter', 'A1 13991 Kerkweg Haarlem regio 12', ['0120901']],
    ['a German brigade', 'P 1 BNN-01 BR bos Grensweg Emmen', ['0401402']],
    ['a date that resembles a vehicle', 'Rooster per 010126', ['1420999']],
  ])('drops a message with only %s', (_reason, text, capcodes) => {
    expect(parseText(text, capcodes)).toBeNull();
  });

  it('drops a message for an imported unit of another province', () => {
    const unitIndex = createUnitIndex([
      ...BUNDLED_UNITS,
      {
        capcode: '0100004',
        vehicleNumber: null,
        unitName: 'Korpsalarm',
        station: 'Aalsmeer',
        service: 'fire',
        vehicleType: null,
      },
    ]);
    const message = createTextMessage(
      'P 1 BAD-01 BR woning Kerkweg Aalsmeer',
      ['0100004'],
      new Date(),
    );

    expect(parseIncident(message, unitIndex)).toBeNull();
  });
});
