import { parseText } from '../../test/parseText';

const OFFICER_CAPCODES = ['0400111'];

describe('headline', () => {
  const classes = [
    ['BR woning', 'Woningbrand', 'buildingFire'],
    ['BR woning (OVD-B) (schoorsteen)', 'Schoorsteenbrand', 'chimneyFire'],
    ['(Middel BR) BR bijgebouw', 'Brand in bijgebouw', 'buildingFire'],
    ['Gebouwbrand', 'Brand in gebouw', 'buildingFire'],
    ['BR woning (TBO)', 'Brandonderzoek', 'buildingFire'],
    ['BR heide (nablussen)', 'Nablussen', 'wildfire'],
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
    ['Ongeval wegvervoer (Met brand)', 'Verkeersongeval', 'trafficAccident'],
    ['Ongeval op water', 'Ongeval op het water', 'waterRescue'],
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
