import type { MessageType } from '@torenwacht/common/incident';
import type { MessageLayout } from './messageLayout';
import {
  createPhraseIndex,
  listPhrases,
  type PhraseMatch,
} from './phraseIndex';
import { getKey } from './tokens';
import { MESSAGE_TYPE_PHRASES } from './vocabulary/keywords';

type TypeMatch = PhraseMatch<MessageType>;

const LEADING_CALL_OUT_PATTERN = /^(inzet|spoed|grip)\b/i;
const DERELICT_DETAIL_PATTERN = /^vervallen (?!alarm|inzet|melding|rit)\w+\)/i;

const messageTypeIndex = createPhraseIndex(MESSAGE_TYPE_PHRASES);

/** True for "geen oefening". */
function isNegated({ startIndex }: TypeMatch, layout: MessageLayout): boolean {
  return getKey(layout.tokens, startIndex - 1) === 'geen';
}

/** In a detail such as "(vervallen pand)", the word means derelict. */
function isAdjective(
  { startIndex }: TypeMatch,
  layout: MessageLayout,
): boolean {
  const remainingText = layout.text.slice(
    layout.tokens[startIndex]?.startOffset,
  );
  return DERELICT_DETAIL_PATTERN.test(remainingText);
}

/** A site such as "GGD Test Locatie" must not silence a real alarm. */
function isInSiteName(
  { startIndex, endIndex, value }: TypeMatch,
  layout: MessageLayout,
  hasStreet: boolean,
): boolean {
  const { tokens, bodyIndex, trailerIndex } = layout;
  // A street or a place follows the site, so the body's last word is outside it.
  const isInSitePosition =
    startIndex >= bodyIndex &&
    endIndex < trailerIndex &&
    !tokens[startIndex]?.isBracketed;
  if (layout.isFreeText || !isInSitePosition) {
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

/** Whether a phrase such as "graag contact" is only a remark in a dispatch. */
function isDispatchRemark(
  { startIndex, value }: TypeMatch,
  layout: MessageLayout,
  hasStreet: boolean,
): boolean {
  if (value !== 'notice') {
    return false;
  }
  if (LEADING_CALL_OUT_PATTERN.test(layout.text)) {
    return true;
  }
  const { incidentClass, priorityCode, bodyIndex, trailerIndex } = layout;
  const describesIncident =
    incidentClass !== null || (hasStreet && !layout.isFreeText);
  const minRemarkIndex = incidentClass ? bodyIndex : trailerIndex;
  return (
    describesIncident &&
    (priorityCode?.priority === 1 || startIndex >= minRemarkIndex)
  );
}

/** Returns the type that the text itself announces, if any. */
export function parseMessageType(
  layout: MessageLayout,
  hasStreet: boolean,
): MessageType | undefined {
  const announcedTypes = listPhrases(messageTypeIndex, layout.tokens)
    .filter(
      match =>
        !isNegated(match, layout) &&
        !isAdjective(match, layout) &&
        !isInSiteName(match, layout, hasStreet) &&
        !isDispatchRemark(match, layout, hasStreet),
    )
    .map(({ value }) => value);
  return MESSAGE_TYPE_PHRASES.map(([, type]) => type).find(type =>
    announcedTypes.includes(type),
  );
}
