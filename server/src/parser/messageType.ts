import type { MessageType } from '@torenwacht/common/incident';
import type { MessageLayout } from './messageLayout';
import { createPhraseIndex, listPhrases } from './phraseIndex';
import { MESSAGE_TYPE_PHRASES } from './vocabulary/keywords';

const messageTypeIndex = createPhraseIndex(MESSAGE_TYPE_PHRASES);

/** Returns the type that the text itself announces, if any. */
export function parseMessageType(
  layout: MessageLayout,
): MessageType | undefined {
  const { tokens, bodyIndex, trailerIndex } = layout;
  // A site such as "Contact Center" must not silence a real alarm.
  const isBodyAnAddress = !layout.isFreeText && layout.incidentClass !== null;
  const announcedTypes = listPhrases(messageTypeIndex, tokens)
    .filter(
      ({ startIndex }) =>
        !isBodyAnAddress ||
        startIndex < bodyIndex ||
        startIndex >= trailerIndex ||
        tokens[startIndex]?.isBracketed,
    )
    .map(({ value }) => value);
  return MESSAGE_TYPE_PHRASES.map(([, type]) => type).find(type =>
    announcedTypes.includes(type),
  );
}
