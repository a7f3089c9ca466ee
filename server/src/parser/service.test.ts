import { parseText } from '../../test/parseText';

describe('service', () => {
  it.each([
    [
      'fire',
      'the talk group',
      'P 1 BNN-01 Reanimatie Hereweg Groningen',
      ['0420551'],
    ],
    ['fire', 'the priority notation', 'P 1 Ongeval Hereweg Groningen', []],
    ['fire', 'the capcode', 'Graag contact', ['0400111']],
    ['fire', 'the range of an unknown capcode', 'Graag contact', ['0401900']],
    [
      'fire',
      'its press code',
      'Brand/Gebouw/Woning prio 1 Groningen Hereweg',
      ['0431112'],
    ],
    ['ambulance', 'the priority notation', 'a2 hereweg groningen', []],
    ['ambulance', 'the wording', 'Ambulance naar Hereweg Groningen', []],
    [
      'police',
      'the class path',
      'Ongeval/Wegvervoer/Letsel prio 1 Groningen Hereweg',
      [],
    ],
    ['police', 'its press code', 'P 1 Letsel Hereweg Groningen', ['0430112']],
    ['police', 'the class', 'Prio 1 Schietpartij Hereweg Groningen', []],
    ['unknown', 'a lifeboat capcode', 'Prio 1: Brand aan boord', ['1735402']],
    ['unknown', 'a bare address', 'Hereweg Groningen', ['2029570']],
  ])('is %s from %s', (service, _reason, text, capcodes) => {
    expect(parseText(text, capcodes)!.service).toBe(service);
  });
});
