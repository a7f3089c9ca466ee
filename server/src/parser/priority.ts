import type { Priority, Service } from '@torenwacht/common/incident';
import {
  createPhraseIndex,
  listPhrases,
  type PhraseMatch,
} from './phraseIndex';
import { getKey, type Token } from './tokens';
import {
  NORTHERN_TALK_GROUP,
  PRIORITY_PREFIX_WORDS,
} from './vocabulary/keywords';

export interface PriorityCode {
  priority: Priority;
  /** The service that uses this notation; null for "Prio", which all use. */
  service: Service | null;
}

const priorityIndex = createPhraseIndex<PriorityCode>([
  ['a0|a1', { priority: 1, service: 'ambulance' }],
  ['a2', { priority: 2, service: 'ambulance' }],
  ['b|b1|b2', { priority: 3, service: 'ambulance' }],
  ['p 1', { priority: 1, service: 'fire' }],
  ['p 2', { priority: 2, service: 'fire' }],
  ['p 3|p 4|p 5', { priority: 3, service: 'fire' }],
  ['prio 1', { priority: 1, service: null }],
  ['prio 2', { priority: 2, service: null }],
  ['prio 3|prio 4|prio 5', { priority: 3, service: null }],
]);

/**
 * In mid-text "A1" is a road and "P2" a car park, so there only "Prio" and a
 * code before the talk group count.
 */
export function findPriorityCode(
  tokens: Token[],
): PhraseMatch<PriorityCode> | undefined {
  const firstIndex = tokens.findIndex(
    ({ key, isBracketed }) => !isBracketed && !PRIORITY_PREFIX_WORDS.has(key),
  );
  return listPhrases(priorityIndex, tokens).find(
    ({ startIndex, endIndex, value }) =>
      startIndex === firstIndex ||
      value.service === null ||
      getKey(tokens, endIndex) === NORTHERN_TALK_GROUP,
  );
}
