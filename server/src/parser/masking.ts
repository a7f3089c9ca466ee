import { startsWithPlaceName } from './location/placeMentions';

const PHONE_NUMBER_MASK = '**********';
const POSTCODE_LETTERS_MASK = '**';

const TRUNK_PREFIX = String.raw`(?:(?:\+|00)31[ -]?(?:\(0\) ?)?|\(?0)`;
const AREA_SEPARATOR = String.raw`(?:\) ?| - |[ .-])`;

/**
 * The nine digits after the trunk prefix. They may be grouped only when the
 * area code is set apart, so that adjacent vehicle numbers never match.
 */
const NATIONAL_NUMBERS = [
  String.raw`[1-9]\d{8}`,
  String.raw`6${AREA_SEPARATOR}\d(?:[ .-]?\d){7}`,
  String.raw`[1-9]\d${AREA_SEPARATOR}\d(?:[ .-]?\d){6}`,
  String.raw`[1-9]\d\d${AREA_SEPARATOR}\d(?:[ .-]?\d){5}`,
].join('|');
const FOREIGN_NUMBER = String.raw`(?:\+|00)[1-9]\d[ -]?\d{2,4}[ -]?\d{5,8}`;

const PHONE_NUMBER_PATTERN = new RegExp(
  String.raw`(?<!\d-?)(?:${TRUNK_PREFIX}(?:${NATIONAL_NUMBERS})|${FOREIGN_NUMBER})(?!\d)`,
  'g',
);
const POSTCODE_LETTERS_PATTERN =
  /(?<=\b[1-9]\d{3})[A-Za-z]{2}\b|(?<=\b[1-9]\d{3} {1,2})(?:[A-Z]{2}|[a-z]{2})\b/g;

export function maskPhoneNumbers(text: string): string {
  return text.replace(PHONE_NUMBER_PATTERN, match =>
    // An opening bracket belongs to the number only in "(050) 3123456".
    match.startsWith('(') && !match.includes(')')
      ? `(${PHONE_NUMBER_MASK}`
      : PHONE_NUMBER_MASK,
  );
}

/** Masks "9713GZ" and "9713 GZ", but not the place in "9367 DE WILP". */
export function maskPostcodeLetters(text: string): string {
  return text.replace(POSTCODE_LETTERS_PATTERN, (letters, offset: number) =>
    startsWithPlaceName(text.slice(offset)) ? letters : POSTCODE_LETTERS_MASK,
  );
}
