import { startsWithMultiWordPlace } from './location/placeMentions';

const PHONE_NUMBER_MASK = '**********';
const POSTCODE_LETTERS_MASK = '**';

const SEPARATOR = String.raw`[\s()./\p{Pd}]{1,3}`;
const NEXT_DIGIT = String.raw`(?:(?:${SEPARATOR})?\d)`;

const INTERNATIONAL_NUMBER = String.raw`(?:\+|00)[1-9]${NEXT_DIGIT}{9,13}`;
const MOBILE_NUMBER = String.raw`06${NEXT_DIGIT}{8}|(?:31)?6\d{8}`;
/** Groups count only after an area code, so that vehicle numbers never match. */
const LANDLINE_NUMBER = [
  String.raw`0[1-9]\d{8}`,
  String.raw`0[1-9]\d${SEPARATOR}\d${NEXT_DIGIT}{6}`,
  String.raw`0[1-9]\d\d${SEPARATOR}\d${NEXT_DIGIT}{5}`,
].join('|');
/** An opening bracket belongs to the number only in "(050) 3123456". */
const AREA_CODE_BRACKET = String.raw`\((?=\+?\d{2,4}\))`;

const PHONE_NUMBER_PATTERN = new RegExp(
  String.raw`(?:${AREA_CODE_BRACKET})?(?<!\d|\b\d\d-)(?:${INTERNATIONAL_NUMBER}|${MOBILE_NUMBER}|${LANDLINE_NUMBER})(?!\d)`,
  'gu',
);
const POSTCODE_LETTERS_PATTERN =
  /(?<=\b[1-9]\d{3}-?)[A-Za-z]{2}(?![A-Za-z])|(?<=\b[1-9]\d{3} {1,2})(?:[A-Z]{2}|[a-z]{2})\b/g;

export function maskPhoneNumbers(text: string): string {
  return text.replace(PHONE_NUMBER_PATTERN, PHONE_NUMBER_MASK);
}

/** Masks "9713GZ" and "9713 GZ", but not the place in "9367 DE WILP". */
export function maskPostcodeLetters(text: string): string {
  return text.replace(POSTCODE_LETTERS_PATTERN, (letters, offset: number) =>
    startsWithMultiWordPlace(text.slice(offset))
      ? letters
      : POSTCODE_LETTERS_MASK,
  );
}
