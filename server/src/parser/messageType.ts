import type { MessageType } from '@torenwacht/common/incident';
import type { MessageLayout } from './messageLayout';
import {
  createPhraseIndex,
  listPhrases,
  type PhraseMatch,
} from './phraseIndex';
import { MESSAGE_TYPE_PHRASES } from './vocabulary/keywords';

const messageTypeIndex = createPhraseIndex(MESSAGE_TYPE_PHRASES);

/** A site such as "Contact Center" must not silence a real alarm. */
function isInSiteName(
  { startIndex, value }: PhraseMatch<MessageType>,
  layout: MessageLayout,
  hasStreet: boolean,
): boolean {
  const { tokens, bodyIndex, trailerIndex } = layout;
  const isInBody =
    startIndex >= bodyIndex &&
    startIndex < trailerIndex &&
    !tokens[startIndex]?.isBracketed;
  if (layout.isFreeText || !isInBody) {
    return false;
  }
  if (layout.incidentClass) {
    return startIndex > bodyIndex || value !== 'exercise';
  }
  return (
    startIndex > bodyIndex &&
    hasStreet &&
    layout.priorityCode?.service === 'ambulance'
  );
}

/** Returns the type that the text itself announces, if any. */
export function parseMessageType(
  layout: MessageLayout,
  hasStreet: boolean,
): MessageType | undefined {
  const announcedTypes = listPhrases(messageTypeIndex, layout.tokens)
    .filter(match => !isInSiteName(match, layout, hasStreet))
    .map(({ value }) => value);
  return MESSAGE_TYPE_PHRASES.map(([, type]) => type).find(type =>
    announcedTypes.includes(type),
  );
}
