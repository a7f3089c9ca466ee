import { parseText } from '../../../test/parseText';

function parseAccidentAt(address: string) {
  return parseText(`Ongeval/Wegvervoer/Letsel prio 1 ${address}`)!;
}

describe('road position', () => {
  it.each([
    ['Winschoten A7 Re 240,1', 'A7 rechts, km 240,1', null],
    ['marum a7 li 173.9', 'A7 links, km 173,9', null],
    ['Garmerwolde N360 5,7k4', 'N360, km 5,7', null],
    ['Westerbroek N860 - Rijksweg West 4,6', 'N860, km 4,6', 'Rijksweg West'],
    [
      'Groningen N7 Re - Kp Julianaplein 197,6 M',
      'N7 rechts, km 197,6',
      'Knooppunt Julianaplein',
    ],
    [
      'Groningen Afrit A28 Li - Groningen-Zuid 39 198,2 c',
      'A28 links, km 198,2',
      'Afrit Groningen-Zuid 39',
    ],
  ])('reads "%s" as "%s"', (address, street, siteName) => {
    expect(parseAccidentAt(address)).toMatchObject({
      street,
      siteName,
      locationPrecision: 'road',
    });
  });

  it('interpolates between two markers', () => {
    const [before, between, after] = ['212,0', '212,2', '212,5'].map(
      km => parseAccidentAt(`Hoogezand A7 Re ${km}`).lon!,
    );

    expect(between).toBeCloseTo(before + 0.4 * (after - before), 4);
  });

  it.each([
    ['beyond the markers', 'Winschoten A7 Re 340,1'],
    ['far from the place', 'Winschoten A7 Re 180,1'],
    ['missing', 'Winschoten A7 Re'],
  ])('pins the place when the kilometre is %s', (_description, address) => {
    expect(parseAccidentAt(address).locationPrecision).toBe('place');
  });

  it('uses the local name when there is no kilometre', () => {
    expect(parseAccidentAt('Ten Post N360 - Rijksweg')).toMatchObject({
      street: 'Rijksweg',
      locationPrecision: 'street',
    });
  });

  it('keeps the position of a message that is cut off before its place', () => {
    expect(
      parseText('P 1 BNN-01 Ongeval A7 Re 240,1', ['0401321']),
    ).toMatchObject({ street: 'A7 rechts, km 240,1', place: null });
  });

  it('does not read a hospital ward as a road', () => {
    expect(
      parseText('B1 UMCG A2 kamer 1.12 Hanzeplein Groningen')!.street,
    ).toBe('Hanzeplein');
  });
});
