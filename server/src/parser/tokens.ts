import { foldCharacters } from '@torenwacht/common/text';

/** A word, "B.V.", or a number with its separators: "240,1", "01-18-495". */
export interface Token {
  /** Lower case, without diacritics. */
  key: string;
  startOffset: number;
  endOffset: number;
  isBracketed: boolean;
}

const TOKEN_PATTERN =
  /\d+(?:[-,.]\d+)+|[BbNn]\.[Vv]\.|[\p{L}\d][\p{L}\p{M}\d]*(?:'[sS]\b)?/gu;
const PLAIN_WORD_PATTERN = /^\w+$/;
const BRACKET_PAIR_PATTERN = /\([^()]*\)|\[[^[\]]*\]/g;

function createKey(word: string): string {
  return PLAIN_WORD_PATTERN.test(word)
    ? word.toLowerCase()
    : foldCharacters(word).replace("'", '');
}

export function splitTokens(text: string): Token[] {
  const unbracketedText = text.replace(BRACKET_PAIR_PATTERN, pair =>
    ' '.repeat(pair.length),
  );
  let endOffset = 0;
  return (text.match(TOKEN_PATTERN) ?? []).map(word => {
    const startOffset = text.indexOf(word, endOffset);
    endOffset = startOffset + word.length;
    return {
      key: createKey(word),
      startOffset,
      endOffset,
      isBracketed: unbracketedText[startOffset] === ' ',
    };
  });
}

/** Returns a key that ignores letter case, spacing and punctuation. */
export function joinKeys(tokens: Token[]): string {
  return tokens.reduce((joinedKey, { key }) => joinedKey + key, '');
}

export function createNameKey(name: string): string {
  return joinKeys(splitTokens(name));
}

/** Returns an empty string when `index` is out of range. */
export function getKey(tokens: Token[], index: number): string {
  return tokens[index]?.key ?? '';
}

/** Returns the part of `text` from the first of `tokens` to the last. */
export function sliceText(text: string, tokens: Token[]): string {
  const startOffset = tokens[0]?.startOffset ?? 0;
  const hasLeadingApostrophe = text[startOffset - 1] === "'";
  return text
    .slice(
      hasLeadingApostrophe ? startOffset - 1 : startOffset,
      tokens.at(-1)?.endOffset ?? 0,
    )
    .replace(/\s+/g, ' ');
}

/** Whether the token is a number, or a number's letters: "22 a", "9713 GZ". */
export function isNumberPart(tokens: Token[], index: number): boolean {
  const key = getKey(tokens, index);
  return (
    /^\d|\d{4}|^.\d$/.test(key) ||
    (key.length <= 2 && /^\d/.test(getKey(tokens, index - 1)))
  );
}
