import type { Incident } from '@torenwacht/common/incident';
import { normalizeText } from '@torenwacht/common/text';
import type { MessageSource, PagerMessage } from '../ingest/pagerMessage';
import { getLocationKey } from './events';

export interface ParsedMessage {
  incident: Incident;
  message: PagerMessage;
}

/** What relates a later message to an incident. Clients do not receive it. */
export interface MatchingFields {
  /** The source and the radio frame of the first message. */
  source: MessageSource;
  frame: string | null;
  /** Only rows with the same `textKey` merge. */
  textKey: string;
  /** Only rows with the same `locationKey` form an event. */
  locationKey: string | null;
}

export type IncidentRow = Incident & MatchingFields;

export function toIncidentRow({
  incident,
  message,
}: ParsedMessage): IncidentRow {
  return {
    ...incident,
    source: message.source,
    frame: message.frame,
    textKey: normalizeText(incident.rawText),
    locationKey: getLocationKey(incident),
  };
}

export function splitIncidentRow(row: IncidentRow): {
  incident: Incident;
  matchingFields: MatchingFields;
} {
  const { source, frame, textKey, locationKey, ...incident } = row;
  return { incident, matchingFields: { source, frame, textKey, locationKey } };
}
