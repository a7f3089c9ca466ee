const CAPCODE_LENGTH = 7;
/** A longer FLEX address is no P2000 capcode; it results from a bit error. */
const CAPCODE_PATTERN = /\b0{0,3}\d{7}\b/g;

/** Turns tabs and line breaks into spaces and removes other control characters. */
export function removeControlCharacters(text: string): string {
  return text.replace(/[\t\r\n]/g, ' ').replace(/[\p{Cc}\uFEFF]/gu, '');
}

/** Returns the distinct capcodes in `text`, as seven digits each. */
export function extractCapcodes(text: string): string[] {
  const matches = text.match(CAPCODE_PATTERN) ?? [];
  return [...new Set(matches.map(digits => digits.slice(-CAPCODE_LENGTH)))];
}
