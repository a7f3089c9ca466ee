import { parseText } from '../../../test/parseText';

const FIRE = 'P 1 BNN-01 BR woning';
const POLICE = 'Ongeval/Wegvervoer/Letsel prio 1';

describe('place', () => {
  it.each([
    [`${FIRE} Rijksstraatweg Haren Gn 012031`, 'Haren'],
    [`${FIRE} Hoofdweg Harkstede GN`, 'Harkstede'],
    [`${FIRE} Hamweg Lageland Gem Slochteren`, 'Lageland'],
    [`${FIRE} Borgercompagnie Borgercompagnie Veendam`, 'Borgercompagnie'],
    [`${FIRE} Onbekendpad Nieuw Scheemda`, 'Nieuw Scheemda'],
    [`${FIRE} Onbekendpad Nw. Pekela`, 'Nieuwe Pekela'],
    [`${FIRE} Onbekendpad Wehe den Hoorn`, 'Wehe-den Hoorn'],
    [`${FIRE} Groningen Seaports Warvenweg Farmsum 01-30-001`, 'Farmsum'],
    [`${POLICE} Farmsum Groningen Seaports Warvenweg`, 'Farmsum'],
    [`${POLICE} Ter Apelkanaal Onbekendpad`, 'Ter Apelkanaal'],
    ['A1 Rijksstraatweg Haren Groningen 9752AH', 'Haren'],
    ['A1 Hoofdweg Wagenborgen Delfzijl 9945AB', 'Wagenborgen'],
    ['Prio 1 Hereweg Groningen Overval', 'Groningen'],
    [`${FIRE} Engelberterweg Engelbert`, 'Groningen'],
    ['A1 Groningen Herestraat', 'Groningen'],
    ['A1 Ten Boer', 'Ten Boer'],
    [`${FIRE} Onbekendpad Bedum graag met spoed 011631`, 'Bedum'],
    ['A1 AMBU 17992 Zoutweg Veendam VEENDM bon 34806', 'Veendam'],
    ['Onderzoek aan de Hereweg in Groningen. Info volgt.', 'Groningen'],
  ])('of "%s" is %s', (text, place) => {
    expect(parseText(text)).toMatchObject({ place, isOutsideProvince: false });
  });

  it.each([
    ['a bit error', 'Tollensstraat Hoogez4nd', 'Hoogezand'],
    ['a bit error that leaves another place', 'Hereweg Gro~ingen', 'Groningen'],
    ['stray characters', 'Hereweg Groningenk4', 'Groningen'],
    ['a cut-off name', 'Randstede Schee', 'Scheemda'],
  ])(
    'is recovered from %s when the street confirms it',
    (_corruption, address, place) => {
      expect(parseText(`${FIRE} ${address}`, ['0400111'])!.place).toBe(place);
    },
  );

  it.each([
    `${FIRE} Onbekendpad Hoogez4nd`,
    'Dat leek me ook',
    'Wij hebben er nog een',
  ])('is unknown in "%s"', text => {
    expect(parseText(text, ['0400111'])).toMatchObject({
      place: null,
      lat: null,
    });
  });
});

describe('two villages of one name', () => {
  it.each([
    ['Onbekendpad Niekerk De Marne', 'Niekerk (Het Hogeland)'],
    ['Hoofdstraat Oostwold Leek', 'Oostwold (Westerkwartier)'],
    ['Hoofdstraat Oostwold Oldambt', 'Oostwold (Oldambt)'],
    ['Menso Fockemalaan Niekerk', 'Niekerk (Westerkwartier)'],
  ])('resolves "%s" to %s', (address, place) => {
    expect(parseText(`${FIRE} ${address}`)!.place).toBe(place);
  });

  it('gives the bare name and no pin when both villages fit', () => {
    expect(parseText(`${FIRE} Hoofdstraat Oostwold`)).toMatchObject({
      place: 'Oostwold',
      street: 'Hoofdstraat',
      municipality: null,
      lat: null,
    });
  });
});

describe('namesakes in other provinces', () => {
  it.each([
    [`${FIRE} Onbekendpad Winsum Gr`, []],
    [`${FIRE} Onbekendpad Winsum 011532`, []],
    [`${POLICE} Winsum Onbekendpad`, ['0430112']],
    [`${POLICE} Winsum Tammingasingel`, ['2029570']],
    [`${POLICE} Zuidwolde Dr. Bosstraat`, ['0430112']],
    ['A1 13991 Onbekendpad 9951 Winsum 94732', ['0120901']],
  ])('reads "%s" %j as the Groningen village', (text, capcodes) => {
    expect(parseText(text, capcodes)).toMatchObject({
      municipality: 'Het Hogeland',
    });
  });

  it.each([
    [`${FIRE} Schoolstraat Winsum Fr`, []],
    [`${FIRE} Schoolstraat Winsum (Fr)`, []],
    [`${FIRE} Schoolstraat Winsum 024631`, []],
    [`${FIRE} Onbekendpad Alteveer Gem Zuidwolde`, []],
    [`${FIRE} Groningen Airport Eelde Machlaan Eelde`, []],
    [`${POLICE} Eelde Groningen Airport Machlaan`, []],
    [`${POLICE} Zuidwolde Schoolstraat`, ['0530112']],
    ['P 1 BDH-01 BR woning Hoofdstraat Noordwijk ZH', []],
    ['P 1 BNH-01 BR woning Groningenlaan Haarlem', []],
    ['A2 Ambu 07123 Spijk Rit 68355', ['0920123']],
    ['A2 Den Ham', []],
    ['A1 13991 Kerkstraat Winsum 48213 regio 02', ['0120901']],
    ['A1 13991 Tureluur 2761 Zevenhuizen 48213', ['0120901']],
    ['A1 Zuidbroek Kerkstraat BERGAB : 16153', ['1523999']],
    ['A1 12148 Rit 33601 Bergambacht Zuidbroek', ['0126999']],
    ['A1 Zuidbroek BERGAB : 16153', ['1523999']],
    ["Ongeval Letsel N9 Re 't Zand", []],
  ])('drops "%s" %j', (text, capcodes) => {
    expect(parseText(text, capcodes)).toBeNull();
  });
});

describe('a Groningen unit outside the province', () => {
  it.each([
    ['Brink Roden 038131 011031', 'Roden', 'Noordenveld'],
    ['Hoofdstraat Zuidwolde DR 010186', 'Zuidwolde', 'De Wolden'],
    ['Hoofdstraat Zuidwolde 039031 010186', 'Zuidwolde', 'De Wolden'],
    ['Bosweg Pesse Hoogeveen 010186', 'Pesse', 'Hoogeveen'],
  ])('keeps the real place of "%s"', (address, place, municipality) => {
    expect(parseText(`${FIRE} ${address}`)).toMatchObject({
      place,
      municipality,
      isOutsideProvince: true,
      locationPrecision: 'place',
    });
  });

  it('does not pin German Bunde on its namesake in Limburg', () => {
    expect(parseText(`${FIRE} Kirchring Bunde 012935`)).toMatchObject({
      place: 'Bunde',
      lat: null,
    });
  });
});
