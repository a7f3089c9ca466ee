import type { MessageLayout } from '../messageLayout';
import { createNameKey, getKey, joinKeys } from '../tokens';
import {
  NORTHERN_PROVINCES,
  ORDINARY_WORD_PLACES,
} from '../vocabulary/placeWords';
import {
  isConfirmed,
  isInPlacePosition,
  type PlaceSelection,
} from './placeCandidates';
import type { PlaceMention } from './placeMentions';
import { isExternalPostcode } from './postcodeAreas';
import type { RegionEvidence } from './regionEvidence';
import { listStreetsByKey } from './streetRegister';

/** A street name in this many of Groningen's places occurs all over the country. */
const COMMON_STREET_PLACE_COUNT = 4;

export interface SelectionContext {
  layout: MessageLayout;
  evidence: RegionEvidence;
  mentions: PlaceMention[];
}

export function isOrdinaryWord(
  { tokens }: MessageLayout,
  { startIndex, endIndex }: PlaceMention,
): boolean {
  return ORDINARY_WORD_PLACES.has(joinKeys(tokens.slice(startIndex, endIndex)));
}

function hasDistinctiveAddress({ candidates }: PlaceSelection): boolean {
  return candidates.some(
    candidate =>
      candidate.isConfirmed &&
      listStreetsByKey(createNameKey(candidate.address.street ?? '')).length <
        COMMON_STREET_PLACE_COUNT,
  );
}

function namesExternalPlace({ layout, mentions }: SelectionContext): boolean {
  return mentions.some(
    mention =>
      mention.localPlaces.length === 0 && !isOrdinaryWord(layout, mention),
  );
}

/** Whether a name that no address confirms is a place, not a site or a word. */
function readsAsPlace(
  mention: PlaceMention,
  context: SelectionContext,
): boolean {
  const { layout, evidence } = context;
  const isInFixedPosition =
    !layout.isFreeText && isInPlacePosition(layout, mention);
  if (isInFixedPosition) {
    // Other regions can write the street last: "A1 Bergambacht Zuidbroek".
    return (
      evidence.indicatesGroningen ||
      evidence.isNorthernForm ||
      !namesExternalPlace(context)
    );
  }
  return (
    (layout.isFreeText || evidence.indicatesGroningen) &&
    !isOrdinaryWord(layout, mention) &&
    !namesExternalPlace(context)
  );
}

/** Decides for a name such as "Winsum", which another province has too. */
function isLocalNamesake(
  selection: PlaceSelection,
  { layout, evidence }: SelectionContext,
): boolean {
  const { mention } = selection;
  if (evidence.indicatesOtherRegion) {
    return evidence.indicatesGroningen && isConfirmed(selection);
  }
  if (evidence.indicatesGroningen) {
    return true;
  }
  if (isExternalPostcode(getKey(layout.tokens, mention.startIndex - 1))) {
    return false;
  }
  const hasNorthernNamesake = mention.externalPlaces.some(({ province }) =>
    NORTHERN_PROVINCES.includes(province),
  );
  return hasNorthernNamesake
    ? isConfirmed(selection)
    : evidence.isNorthernForm || hasDistinctiveAddress(selection);
}

/** Whether a name of a place in the province does mean that place here. */
export function isLocalPlace(
  selection: PlaceSelection,
  context: SelectionContext,
): boolean {
  const { mention } = selection;
  const { layout, evidence } = context;
  const isFromOtherRegion =
    evidence.indicatesOtherRegion && !evidence.indicatesGroningen;
  const isDestination =
    isInPlacePosition(layout, mention) &&
    (!layout.isFreeText || isConfirmed(selection));
  if (isFromOtherRegion && !isDestination) {
    return false;
  }
  if (!isConfirmed(selection) && !readsAsPlace(mention, context)) {
    return false;
  }
  return (
    mention.externalPlaces.length === 0 || isLocalNamesake(selection, context)
  );
}
