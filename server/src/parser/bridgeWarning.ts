import { BRIDGES, type Bridge } from '@torenwacht/common/unitTable';
import { isOtherRegionCapcode } from './capcodes';
import type { MessageLayout } from './messageLayout';
import { createPhraseIndex, listPhrases } from './phraseIndex';

const bridgesByCapcode = new Map(
  BRIDGES.map(bridge => [bridge.capcode, bridge]),
);

const unambiguousBridgeIndex = createPhraseIndex(
  BRIDGES.filter(({ name, place }) =>
    BRIDGES.every(other => other.name !== name || other.place === place),
  ).map(bridge => [bridge.name, bridge] as const),
);

/**
 * Lists the bridges whose keepers the message addresses. A keeper who gets a
 * copy of an ordinary dispatch is not the subject of that message.
 */
export function listAddressedBridges(
  { incidentClass, tokens }: MessageLayout,
  capcodes: string[],
): Bridge[] {
  const isAmbulanceWarning = incidentClass?.incidentType === 'medical';
  if (incidentClass && !isAmbulanceWarning) {
    return [];
  }
  const pagedBridges = capcodes.flatMap(
    capcode => bridgesByCapcode.get(capcode) ?? [],
  );
  const lacksBridgeCapcode =
    isAmbulanceWarning &&
    pagedBridges.length === 0 &&
    !capcodes.some(isOtherRegionCapcode);
  return lacksBridgeCapcode
    ? listPhrases(unambiguousBridgeIndex, tokens).map(({ value }) => value)
    : pagedBridges;
}
