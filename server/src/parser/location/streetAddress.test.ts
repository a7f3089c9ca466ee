import { parseText } from '../../../test/parseText';

function parseFireAt(address: string) {
  return parseText(`P 1 BNN-01 BR woning ${address} 011831`)!;
}

describe('registered street', () => {
  it.each([
    ['a name without a street ending', 'Zuilen Groningen', 'Zuilen'],
    [
      'a name that ends in another',
      'Verlengde Hereweg Groningen',
      'Verlengde Hereweg',
    ],
    ['missing diacritics', 'Lamerisstraat Warffum', 'Lamèrisstraat'],
    ['a house number', 'Hereweg 12 a Groningen', 'Hereweg'],
    ['an abbreviated ending', 'Herestr. Groningen', 'Herestraat'],
    [
      'an abbreviated title',
      'Burg. Borgesiuslaan Oude Pekela',
      'Burgemeester Borgesiuslaan',
    ],
    [
      'a title that the register abbreviates',
      'Burgemeester Kruisingalaan Zuidhorn',
      'Burg Kruisingalaan',
    ],
    ['missing initials', 'Bultenastraat Uithuizen', 'M.J. Bultenastraat'],
    [
      'a cut-off name',
      'Geertruida Alberd Middelstum',
      'Geertruida Alberdastraat',
    ],
    ['a bit error', 'Tammi~gasingel Winsum Gr', 'Tammingasingel'],
    ['a name that the register splits', 'Hoofdstraat Winsum Gr', 'Hoofdstraat'],
    [
      'a cross street',
      'Tammingasingel Redgerstraat Winsum Gr',
      'Tammingasingel',
    ],
    [
      'a final letter before a cross street',
      'Hoge der A Brugstraat Groningen',
      'Hoge der A',
    ],
    [
      'an unregistered cross street',
      'Hereweg Onbekendpad Groningen',
      'Hereweg',
    ],
  ])('is pinned despite %s', (_description, address, street) => {
    expect(parseFireAt(address)).toMatchObject({
      street,
      siteName: null,
      locationPrecision: 'street',
    });
  });

  it('gives every house number the same pin', () => {
    const { lat, lon } = parseFireAt('Hereweg 1 Groningen');

    expect(parseFireAt('Hereweg 120 Groningen')).toMatchObject({ lat, lon });
  });

  it('pins the part of a village that the suffix names', () => {
    expect(parseFireAt('Hoofdweg Harkstede GN')).toMatchObject({
      lat: 53.21019,
      lon: 6.66699,
    });
  });
});

describe('unregistered street', () => {
  it.each([
    ['Onbekendpad', 'Groningen'],
    ['Winterkoninkje', 'Ter Apel'],
    ['Lodo van Hamelpad', 'Groningen'],
    ['Oude Hereweg', 'Groningen'],
    ['Tammingasingel', 'Groningen'],
    ['Perklaan', 'Siddeburen'],
  ])('keeps the name %s and pins %s', (street, place) => {
    expect(parseFireAt(`${street} ${place}`)).toMatchObject({
      street,
      locationPrecision: 'place',
    });
  });

  it.each([
    'ongeval/wegvervoer/letsel prio 1 leek ijsbrand van hamelpad',
    'P 1 BNN-01 ONGEVAL WEGVERVOER IJSBRAND VAN HAMELPAD LEEK',
    'A1 13991 IJsbrand van Hamelpad 9351 Leek 94732 regio 01',
  ])('has one spelling in "%s"', text => {
    expect(parseText(text)!.street).toBe('IJsbrand van Hamelpad');
  });

  it('is pinned on its postcode area', () => {
    expect(parseText('A1 Onbekendpad 9737AB Groningen')).toMatchObject({
      lat: 53.2472,
      lon: 6.58909,
    });
  });
});

describe('site', () => {
  it.each([
    ['OBS De Huifkar', 'Kerkpad', 'Woltersum'],
    ['Kartonfabriek Grootegast B.V.', 'Legolaan', 'Grootegast'],
    ["Mario's", 'Hereweg', 'Groningen'],
    ['Buurthuis Zuilen', 'Hereweg', 'Groningen'],
    ['Zorgcentrum De Linde', 'Berk', 'Leek'],
    ['Camping', 'Onbekendpad', 'Sellingen'],
  ])('separates %s from the street %s', (siteName, street, place) => {
    expect(parseFireAt(`${siteName} ${street} ${place}`)).toMatchObject({
      siteName,
      street,
    });
  });

  it.each(['OVDG', 'OvD-G', 'Lifeliner3'])('excludes the role %s', role => {
    expect(parseText(`A1 ${role} Hereweg Groningen`)!.siteName).toBeNull();
  });

  it('restores the capitals that a feed dropped', () => {
    expect(
      parseText('p 1 br onderwijs obs de huifkar kerkpad woltersum')!.siteName,
    ).toBe('OBS de Huifkar');
  });
});
