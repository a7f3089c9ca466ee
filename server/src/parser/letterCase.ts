import { PARTICLES } from './vocabulary/addressWords';
import { ACRONYMS } from './vocabulary/keywords';

function hasMixedCase(text: string): boolean {
  return text !== text.toLowerCase() && text !== text.toUpperCase();
}

/** The Dutch digraph "ij" is capitalized as a whole. */
function capitalizeStart(text: string): string {
  return text.replace(/^(ij|\p{L})/u, start => start.toUpperCase());
}

/** Lowercases `text` except for its acronyms. */
function toLowerCaseWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\p{L}\d]+/gu, word =>
      ACRONYMS.has(word) ? word.toUpperCase() : word,
    );
}

/** Returns the same spelling for every letter case of `name`. */
export function toTitleCase(name: string): string {
  return capitalizeStart(
    toLowerCaseWords(name).replace(/(?<!')[\p{L}\d]+/gu, word =>
      PARTICLES.has(word) ? word : capitalizeStart(word),
    ),
  );
}

/** Keeps the case of `name` unless `messageText` has lost all of its own. */
export function restoreNameCase(name: string, messageText: string): string {
  return hasMixedCase(messageText) ? name : toTitleCase(name);
}

export function toSentenceCase(text: string): string {
  return capitalizeStart(hasMixedCase(text) ? text : toLowerCaseWords(text));
}
