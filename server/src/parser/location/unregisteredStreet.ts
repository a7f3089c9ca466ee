import { toTitleCase } from '../letterCase';
import { getKey, joinKeys, sliceText, type Token } from '../tokens';
import {
  ABBREVIATIONS_BY_WORD,
  SITE_WORD,
  STREET_ENDING,
  STREET_MODIFIERS,
  STREET_PART_SUFFIXES,
  STREET_TYPES,
} from '../vocabulary/addressWords';
import { isNamePrefix, listStreetsByKey } from './streetRegister';

// The register lacks streets without addresses and all streets outside the
// province. These functions delimit such a name by its shape.

/** Returns the index of the name's main word: "Rijksweg" in "Rijksweg West". */
function findMainWordIndex(tokens: Token[]): number {
  const lastIndex = tokens.length - 1;
  const lastKey = getKey(tokens, lastIndex);
  const isPartSuffix = STREET_PART_SUFFIXES.has(
    ABBREVIATIONS_BY_WORD.get(lastKey) ?? lastKey,
  );
  return isPartSuffix && lastIndex > 0 ? lastIndex - 1 : lastIndex;
}

export function hasStreetEnding(tokens: Token[]): boolean {
  return STREET_ENDING.test(getKey(tokens, findMainWordIndex(tokens)));
}

/** Returns where the street name at the end of a sentence starts. */
export function findShortestNameIndex(tokens: Token[]): number {
  const index = findMainWordIndex(tokens);
  const needsPreviousWord =
    STREET_MODIFIERS.has(getKey(tokens, index - 1)) ||
    STREET_TYPES.includes(getKey(tokens, index));
  return needsPreviousWord && index > 0 ? index - 1 : index;
}

function continuesName(text: string, token: Token | undefined): boolean {
  return (
    token !== undefined &&
    (isNamePrefix(token.key) || text[token.endOffset] === '-')
  );
}

/** Returns where the street name starts in tokens of the form "[site] street". */
export function findNameIndex(text: string, tokens: Token[]): number {
  let index = findShortestNameIndex(tokens);
  while (continuesName(text, tokens[index - 1])) {
    index--;
  }
  // One remaining word is more often a first name than a site.
  const [word, ...otherWords] = tokens
    .slice(0, index)
    .filter(({ key }) => !isNamePrefix(key));
  const isFirstName =
    word &&
    otherWords.length === 0 &&
    !SITE_WORD.test(word.key) &&
    !STREET_ENDING.test(word.key);
  return isFirstName ? 0 : index;
}

/** Returns one spelling for every letter case, since events group on it. */
export function formatStreetName(text: string, nameTokens: Token[]): string {
  return (
    listStreetsByKey(joinKeys(nameTokens))[0]?.name ??
    toTitleCase(sliceText(text, nameTokens))
  );
}
