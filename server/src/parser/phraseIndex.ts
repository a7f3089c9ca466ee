import { createNameKey, getKey, type Token } from './tokens';

/** Finds phrases in tokens, whatever their case, spacing and punctuation. */
export interface PhraseIndex<Value> {
  valuesByKey: Map<string, Value>;
  /** Every prefix of every key; ends a search at the first mismatch. */
  keyPrefixes: Set<string>;
}

export interface PhraseMatch<Value> {
  value: Value;
  startIndex: number;
  /** The index of the first token after the phrase. */
  endIndex: number;
}

/** A phrase in `entries` may list alternatives, separated by "|". */
export function createPhraseIndex<Value>(
  entries: Iterable<readonly [string, Value]>,
): PhraseIndex<Value> {
  const valuesByKey = new Map<string, Value>();
  const keyPrefixes = new Set<string>();
  for (const [phrases, value] of entries) {
    for (const key of phrases.split('|').map(createNameKey)) {
      valuesByKey.set(key, value);
      for (let length = 1; length <= key.length; length++) {
        keyPrefixes.add(key.slice(0, length));
      }
    }
  }
  return { valuesByKey, keyPrefixes };
}

/** Returns the longest phrase that starts at `startIndex`. */
export function matchPhrase<Value>(
  { valuesByKey, keyPrefixes }: PhraseIndex<Value>,
  tokens: Token[],
  startIndex: number,
): PhraseMatch<Value> | null {
  let match: PhraseMatch<Value> | null = null;
  let key = '';
  for (let index = startIndex; index < tokens.length; index++) {
    key += getKey(tokens, index);
    if (!keyPrefixes.has(key)) {
      break;
    }
    const value = valuesByKey.get(key);
    if (value !== undefined) {
      match = { value, startIndex, endIndex: index + 1 };
    }
  }
  return match;
}

/** Lists the longest phrase at each token; the matches can overlap. */
export function listPhrases<Value>(
  phraseIndex: PhraseIndex<Value>,
  tokens: Token[],
): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const match = matchPhrase(phraseIndex, tokens, index);
    if (match) {
      matches.push(match);
    }
  }
  return matches;
}
