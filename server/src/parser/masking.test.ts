import { parseText } from '../../test/parseText';
import { maskPhoneNumbers, maskPostcodeLetters } from './masking';

describe('maskPhoneNumbers', () => {
  it.each([
    '0612345678',
    '06-12345678',
    '06 12 34 56 78',
    '06.12.34.56.78',
    '06/12345678',
    '06 – 12345678',
    '061234 5678',
    '612345678',
    '31612345678',
    '050-3123456',
    '(050) 312 34 56',
    '0597 123456',
    '+31612345678',
    '+31 (0)6 12345678',
    '0031 50 3123456',
    '+49 4953 123456',
    '+49 (0)4953 12 34 56',
  ])('masks %s', phoneNumber => {
    expect(maskPhoneNumbers(`Bel ${phoneNumber} 011831`)).toBe(
      'Bel ********** 011831',
    );
  });

  it('masks two numbers joined by a dash', () => {
    expect(maskPhoneNumbers('0612345678-0503123456')).toBe(
      '**********-**********',
    );
  });

  it('keeps the brackets around a number', () => {
    expect(maskPhoneNumbers('Melder (0612345678)')).toBe('Melder (**********)');
  });

  it.each([
    '011831 011832',
    '01-18-495 013593',
    '01-29-048 013693 010133',
    '01-1831 01-1832',
    '01-0186 011832',
    '01124 94732',
    'A7 Re 240,1 012931',
  ])('keeps the codes in "%s"', text => {
    expect(maskPhoneNumbers(text)).toBe(text);
  });
});

describe('maskPostcodeLetters', () => {
  it.each([
    ['9725AB Groningen', '9725** Groningen'],
    ['9725ab groningen', '9725** groningen'],
    ['Groningen 9725 AB', 'Groningen 9725 **'],
    ['9725 DE Groningen', '9725 ** Groningen'],
    ['9725-AB Groningen', '9725-** Groningen'],
    ['9725AB12 Groningen', '9725**12 Groningen'],
  ])('masks "%s"', (text, expected) => {
    expect(maskPostcodeLetters(text)).toBe(expected);
  });

  it('masks letters that spell the village Ee', () => {
    expect(maskPostcodeLetters('9725EE Groningen')).toBe('9725** Groningen');
  });

  it('keeps a place that starts with two letters', () => {
    expect(maskPostcodeLetters('9367 DE WILP')).toBe('9367 DE WILP');
  });
});

describe('a parsed incident', () => {
  it.each([
    ['an ambulance postcode', 'A1 Hereweg 9725XQ Groningen', /xq/i],
    ['the postcode of an unknown service', 'Hereweg 9725XQ Groningen', /xq/i],
    [
      'a phone number',
      'P 2 BNN-01 Melder 0612345678 Hereweg Groningen',
      /2345678/,
    ],
  ])('has %s in no field', (_description, text, privatePart) => {
    expect(Object.values(parseText(text)!).join(' ')).not.toMatch(privatePart);
  });

  it('keeps the postcode of a fire', () => {
    const text = 'P 1 BNN-01 BR woning Hereweg 9725AB Groningen';

    expect(parseText(text)!.rawText).toBe(text);
  });
});
