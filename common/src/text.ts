const COMBINING_MARKS = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHES = /[‘’`´]/g;

/** Lowercases `text`, strips diacritics and straightens apostrophes. */
export function foldCharacters(text: string): string {
  return text
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '');
}

/** Returns the comparison key of `text`: folded, with single spaces. */
export function normalizeText(text: string): string {
  return foldCharacters(text).replace(/\s+/g, ' ').trim();
}
