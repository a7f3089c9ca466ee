import { parseText } from '../../test/parseText';

const OFFICER_CAPCODES = ['0400111'];

describe('headline', () => {
  const classes = [
    ['BR woning', 'Woningbrand', 'buildingFire'],
    ['BR woning (OVD-B) (schoorsteen)', 'Schoorsteenbrand', 'chimneyFire'],
    ['(Middel BR) BR bijgebouw', 'Brand in bijgebouw', 'buildingFire'],
    ['(Grote BR)', 'Brand', 'buildingFire'],
    ['BR berm-/bosschage', 'Bermbrand', 'outdoorFire'],
    ['(Pel. NBB 1) BR bos (Uitbr.: zeer hoog)', 'Bosbrand', 'wildfire'],
    ['BR wegvervoer (Auto)', 'Autobrand', 'vehicleFire'],
    ['OMS beheerssysteem', 'Automatisch brandalarm', 'automaticAlarm'],
    ['Ongeval gev. stof (Gaslekkage) (buiten)', 'Gaslekkage buiten', 'gasLeak'],
    ['(Middel HV) Stank/hind. lucht', 'Vreemde lucht', 'hazardousMaterials'],
    ['HV weg letsel (Auto)', 'Ongeval met letsel', 'trafficAccident'],
    ['Ass. Ambu (tilassistentie)', 'Tilhulp voor ambulance', 'assistance'],
    ['(tilassistentie)', 'Tilhulp voor ambulance', 'assistance'],
    ['Dier te water', 'Dier te water', 'animal'],
    ['Liftopsluiting', 'Opgesloten in lift', 'lift'],
  ];

  it.each(classes)('reads "%s" as "%s"', (code, readableText, incidentType) => {
    expect(parseText(`P 1 BNN-01 ${code} Hereweg Groningen`)).toMatchObject({
      readableText,
      incidentType,
      siteName: null,
    });
  });

  it.each(classes)(
    'reads "%s" in lower case without brackets',
    (code, readableText, incidentType) => {
      const text = `p 1 bnn-01 ${code.toLowerCase().replace(/[()]/g, '')} hereweg groningen`;

      expect(parseText(text)).toMatchObject({
        readableText,
        incidentType,
        siteName: null,
      });
    },
  );

  it.each([
    [
      'Ongeval/Wegvervoer/Voertuig te water prio 1 Groningen Hereweg',
      'Voertuig te water',
    ],
    ['A1 Hereweg Groningen', 'Ambulance met spoed'],
    ['B1 Hereweg Groningen', 'Gepland ambulancevervoer'],
    ['A0 Reanimatie Hereweg Groningen', 'Reanimatie'],
    ['A1 Cafe De Brand Hereweg Groningen', 'Ambulance met spoed'],
    [
      'A1 13991 Hereweg 9725 Groningen 94732 regio 01',
      'Traumahelikopter opgeroepen',
    ],
  ])('summarizes "%s" as "%s"', (text, readableText) => {
    expect(parseText(text)!.readableText).toBe(readableText);
  });

  it.each([
    ['P 2 BNN-01 Zwerm bijen Hereweg Groningen 011831', 'Zwerm bijen'],
    ['Overlast/Vuurwerk prio 2 Groningen Hereweg', 'Overlast, vuurwerk'],
    ['P 2 BNN-01 graag contact meldkamer 013593', 'Graag contact meldkamer'],
    ['OVD  NAAR WINSCHOTEN', 'OVD naar Winschoten'],
  ])('tidies the unknown text "%s"', (text, readableText) => {
    expect(parseText(text, OFFICER_CAPCODES)).toMatchObject({
      rawText: text,
      readableText,
      incidentType: 'other',
    });
  });
});

describe('messageType', () => {
  it.each([
    ['P 1 (Intrekken Alarm Brw) BR woning Hereweg Groningen', 'cancellation'],
    ['P 1 BNN-01 BR woning Hereweg Groningen Inzet vervalt!', 'cancellation'],
    ['HELI WORDT GEANNULEERD', 'cancellation'],
    ['P 3 OEFENING BNN-09 BR gebouw Hereweg Groningen', 'exercise'],
    [
      'P 3 BNN-09 (Middel BR) BR gebouw oefening!!! Hereweg Groningen',
      'exercise',
    ],
    ['P 2 BNN-01 Testmelding Kazerne Sontweg Groningen', 'test'],
    ['P 2 Graag contact meldkamer BR gebouw Hereweg Groningen', 'notice'],
    ['Fijne dienst', 'notice'],
    ['INZET WINSCHOTEN', 'dispatch'],
  ])('reads "%s" as %s', (text, messageType) => {
    expect(parseText(text, OFFICER_CAPCODES)!.messageType).toBe(messageType);
  });

  it.each([
    'P 1 BNN-01 BR kantoor Contact Center Noord Hereweg Groningen',
    'A1 GGD Test Locatie Hereweg Groningen',
  ])('ignores the site name in "%s"', text => {
    expect(parseText(text)!.messageType).toBe('dispatch');
  });
});
