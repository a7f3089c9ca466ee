import { isUnitCapcode } from './capcodes';

describe('isUnitCapcode', () => {
  it.each([
    ['an engine', '0401691'],
    ['a bridge', '0421148'],
    ['a helicopter', '0120901'],
    ['an unknown capcode', '0409999'],
  ])('accepts %s', (_description, capcode) => {
    expect(isUnitCapcode(capcode)).toBe(true);
  });

  it.each([
    ['a group address', '2029570'],
    ['a monitor code', '0401998'],
    ['a press code', '0430112'],
    ['the salvage code', '0400032'],
  ])('rejects %s', (_description, capcode) => {
    expect(isUnitCapcode(capcode)).toBe(false);
  });
});
