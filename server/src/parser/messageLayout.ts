import { findClass, refineClass } from './incidentClasses';
import { startsStreetName } from './location/streetRegister';
import { createPhraseIndex, matchPhrase } from './phraseIndex';
import { findPriorityCode, type PriorityCode } from './priority';
import { getKey, isNumberPart, splitTokens, type Token } from './tokens';
import type { IncidentClass } from './vocabulary/incidentClass';
import { DETAIL_PHRASES, RIDE_WORDS } from './vocabulary/keywords';

/**
 * A message in three parts: a header (priority, talk group, class, details),
 * a body (site, street, place) and a trailer (vehicle and ride numbers).
 */
export interface MessageLayout {
  text: string;
  tokens: Token[];
  priorityCode: PriorityCode | null;
  /** The letters of the fire service's talk group, such as "bnn". */
  talkGroup: string | null;
  incidentClass: IncidentClass | null;
  /** True for "Class/Subclass prio 1 place street", the northern police form. */
  isPoliceForm: boolean;
  /** True for what a dispatcher typed: no priority and no talk group. */
  isFreeText: boolean;
  bodyIndex: number;
  trailerIndex: number;
}

/** A vehicle number or a building's alarm connection. */
const FIRE_CODE_PATTERN = /^(0\d{5}|\d\d-\d{4}|\d\d-\d\d-\d{3})$/;

const detailIndex = createPhraseIndex([[DETAIL_PHRASES, true]]);

function findTalkGroupIndex(text: string, tokens: Token[]): number {
  const offset = text.search(/\b(b[a-z]{2}-|bnn ?)\d\d\b/i);
  return tokens.findIndex(({ startOffset }) => startOffset === offset);
}

/** Returns the index after the details and ride numbers at `startIndex`. */
function skipDetails(tokens: Token[], startIndex: number): number {
  const hasBrackets = tokens.some(({ isBracketed }) => isBracketed);
  let index = startIndex;
  while (index < tokens.length) {
    const key = getKey(tokens, index);
    const detail = hasBrackets ? null : matchPhrase(detailIndex, tokens, index);
    if (detail && !startsStreetName(tokens, index)) {
      index = detail.endIndex;
    } else if (
      tokens[index]?.isBracketed ||
      RIDE_WORDS.has(key) ||
      /^(0\d+|\d{5,})$/.test(key)
    ) {
      index++;
    } else {
      break;
    }
  }
  return index;
}

function isTrailerToken(tokens: Token[], index: number): boolean {
  return (
    tokens[index]?.isBracketed ||
    isNumberPart(tokens, index) ||
    RIDE_WORDS.has(getKey(tokens, index)) ||
    // Rotterdam repeats the place as a code: "Groningen GRONGN bon 34806".
    getKey(tokens, index + 1) === 'bon'
  );
}

function findTrailerIndex(tokens: Token[], bodyIndex: number): number {
  const fireCodeIndex = tokens.findIndex(
    ({ key }, index) => index > bodyIndex && FIRE_CODE_PATTERN.test(key),
  );
  let index = fireCodeIndex === -1 ? tokens.length : fireCodeIndex;
  while (index > bodyIndex && isTrailerToken(tokens, index - 1)) {
    index--;
  }
  return index;
}

export function parseLayout(text: string): MessageLayout {
  const tokens = splitTokens(text);
  const priorityMatch = findPriorityCode(tokens);
  const talkGroupIndex = findTalkGroupIndex(text, tokens);
  const talkGroup = tokens[talkGroupIndex]?.key.slice(0, 3) ?? null;
  const priorityEndIndex = priorityMatch?.endIndex ?? 0;
  const isPoliceForm =
    talkGroup === null &&
    priorityMatch?.value.service === null &&
    priorityMatch.startIndex > 0;

  // These forms need no class, so a class word in a site name must not count.
  const hasOptionalClass =
    isPoliceForm || priorityMatch?.value.service === 'ambulance';
  const maxClassIndex = isPoliceForm
    ? priorityEndIndex - 1
    : skipDetails(tokens, priorityEndIndex);
  const classMatch = findClass(
    tokens,
    talkGroupIndex,
    hasOptionalClass ? maxClassIndex : tokens.length,
  );
  const bodyIndex = isPoliceForm
    ? priorityEndIndex
    : skipDetails(
        tokens,
        Math.max(
          priorityEndIndex,
          talkGroupIndex + 1,
          classMatch?.endIndex ?? 0,
        ),
      );

  return {
    text,
    tokens,
    priorityCode: priorityMatch?.value ?? null,
    talkGroup,
    incidentClass: classMatch
      ? refineClass(
          classMatch.value,
          tokens.slice(classMatch.endIndex, bodyIndex),
        )
      : null,
    isPoliceForm,
    isFreeText: !priorityMatch && talkGroup === null,
    bodyIndex,
    trailerIndex: findTrailerIndex(tokens, bodyIndex),
  };
}
