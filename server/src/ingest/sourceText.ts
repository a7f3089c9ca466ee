import { stripVTControlCharacters } from 'node:util';

const CAPCODE_LENGTH = 7;
/**
 * Seven digits after any zero padding; a longer FLEX address results from a bit
 * error. The lookbehind excludes phone numbers and the decimals of coordinates.
 */
const CAPCODE_PATTERN = /\b(?<!\b\d{1,4}[.,-])0{0,3}\d{7}\b/g;

/** Removes control characters, and turns all whitespace into plain spaces. */
export function removeControlCharacters(text: string): string {
  return stripVTControlCharacters(text)
    .replace(/[^\S ]/g, ' ')
    .replace(/[\p{Cc}\p{Cf}\p{Cs}]/gu, '');
}

/** Returns the distinct capcodes in `text`, as seven digits each. */
export function extractCapcodes(text: string): string[] {
  const matches = text.match(CAPCODE_PATTERN) ?? [];
  return [...new Set(matches.map(digits => digits.slice(-CAPCODE_LENGTH)))];
}
