import type { Incident } from './incident';
import { normalizeText } from './text';

export const MAX_QUERY_LENGTH = 100;

export function splitSearchTerms(query: string): string[] {
  return normalizeText(query).split(' ').filter(Boolean);
}

/** Returns the normalized text that both the server and the app search in. */
export function buildSearchText(
  incident: Pick<Incident, 'place' | 'readableText' | 'rawText'>,
): string {
  return normalizeText(
    `${incident.place ?? ''} ${incident.readableText} ${incident.rawText}`,
  );
}

export function containsAllTerms(searchText: string, terms: string[]): boolean {
  return terms.every(term => searchText.includes(term));
}
