// The trigram index cannot serve a term of one or two characters, so each row
// also lists those substrings ("grams") in an indexed smallint array.

const GRAM_PATTERN = /^[!-~]{1,2}$/;
const ASCII_CODE_COUNT = 128;

/** Whether `text` is one or two printable ASCII characters. */
export function isGram(text: string): boolean {
  return GRAM_PATTERN.test(text);
}

/** Returns a number that no other gram has. */
export function encodeGram(gram: string): number {
  return gram.charCodeAt(0) * ASCII_CODE_COUNT + (gram.codePointAt(1) ?? 0);
}

export function listEncodedGrams(searchText: string): number[] {
  const substrings = new Set<string>();
  for (let index = 0; index < searchText.length; index += 1) {
    substrings.add(searchText.slice(index, index + 1));
    substrings.add(searchText.slice(index, index + 2));
  }
  return [...substrings].filter(isGram).map(encodeGram);
}
