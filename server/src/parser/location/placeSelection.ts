import type { MessageLayout } from '../messageLayout';
import { createNameKey, joinKeys } from '../tokens';
import {
  NORTHERN_PROVINCES,
  ORDINARY_WORD_PLACES,
} from '../vocabulary/placeWords';
import {
  isInPlacePosition,
  listPlaceCandidates,
  type PlaceCandidate,
} from './placeCandidates';
import {
  listCorruptedMentions,
  listPlaceMentions,
  type PlaceMention,
} from './placeMentions';
import type { RegionEvidence } from './regionEvidence';
import { listStreetsByKey } from './streetRegister';

/** A street name in this many of Groningen's places occurs all over the country. */
const COMMON_STREET_PLACE_COUNT = 4;

export interface PlaceSelection {
  mention: PlaceMention;
  /** Empty when the mention means a place outside the province. */
  candidates: PlaceCandidate[];
}

interface SelectionContext {
  layout: MessageLayout;
  evidence: RegionEvidence;
  mentions: PlaceMention[];
}

function countTokens({ startIndex, endIndex }: PlaceMention): number {
  return endIndex - startIndex;
}

function isConfirmed({ candidates }: PlaceSelection): boolean {
  return candidates.some(candidate => candidate.isConfirmed);
}

function hasDistinctiveAddress({ candidates }: PlaceSelection): boolean {
  return candidates.some(
    candidate =>
      candidate.isConfirmed &&
      listStreetsByKey(createNameKey(candidate.address.street ?? '')).length <
        COMMON_STREET_PLACE_COUNT,
  );
}

function isOrdinaryWord(
  { tokens }: MessageLayout,
  { startIndex, endIndex }: PlaceMention,
): boolean {
  return ORDINARY_WORD_PLACES.has(joinKeys(tokens.slice(startIndex, endIndex)));
}

/** Decides for a name such as "Winsum", which another province has too. */
function isLocalNamesake(
  selection: PlaceSelection,
  evidence: RegionEvidence,
): boolean {
  if (evidence.indicatesOtherRegion) {
    return evidence.indicatesGroningen
      ? isConfirmed(selection)
      : evidence.isNorthernForm && hasDistinctiveAddress(selection);
  }
  const hasNorthernNamesake = selection.mention.externalPlaces.some(
    ({ province }) => NORTHERN_PROVINCES.includes(province),
  );
  return hasNorthernNamesake
    ? isConfirmed(selection)
    : evidence.isNorthernForm || hasDistinctiveAddress(selection);
}

/** Whether a name of a place in the province does mean that place here. */
function isLocalPlace(
  selection: PlaceSelection,
  { layout, evidence, mentions }: SelectionContext,
): boolean {
  const { mention } = selection;
  const readsAsPlace = layout.isFreeText
    ? !isOrdinaryWord(layout, mention)
    : isInPlacePosition(layout, mention);
  if (!readsAsPlace && !isConfirmed(selection)) {
    return false;
  }
  if (evidence.indicatesGroningen && !evidence.indicatesOtherRegion) {
    return true;
  }
  if (mention.externalPlaces.length > 0) {
    return isLocalNamesake(selection, evidence);
  }
  if (
    evidence.indicatesGroningen ||
    evidence.isNorthernForm ||
    isConfirmed(selection)
  ) {
    return true;
  }
  // Other regions can write the street last: "A1 Bergambacht Zuidbroek".
  const namesOtherPlace = mentions.some(
    other => other.localPlaces.length === 0 && !isOrdinaryWord(layout, other),
  );
  return (
    !namesOtherPlace && !(layout.isFreeText && evidence.indicatesOtherRegion)
  );
}

function evaluateMention(
  mention: PlaceMention,
  context: SelectionContext,
): PlaceSelection[] {
  const { layout } = context;
  const selection = {
    mention,
    candidates: listPlaceCandidates(layout, mention),
  };
  if (selection.candidates.length > 0 && isLocalPlace(selection, context)) {
    return [selection];
  }
  const isExternalPlace =
    mention.externalPlaces.length > 0 &&
    isInPlacePosition(layout, mention) &&
    !(layout.isFreeText && isOrdinaryWord(layout, mention));
  return isExternalPlace ? [{ mention, candidates: [] }] : [];
}

/** A corrupted name counts only when the address confirms one reading of it. */
function selectCorruptedPlace(
  context: SelectionContext,
  minTokenCount: number,
): PlaceSelection | undefined {
  const { layout, evidence } = context;
  if (
    layout.isFreeText ||
    !(evidence.indicatesGroningen || evidence.isNorthernForm)
  ) {
    return undefined;
  }
  const selections = listCorruptedMentions(layout)
    .filter(mention => countTokens(mention) >= minTokenCount)
    .flatMap(mention => evaluateMention(mention, context))
    .filter(isConfirmed);
  const placeNames = new Set(
    selections.map(({ candidates }) => candidates[0]?.place.name),
  );
  return placeNames.size === 1 ? selections[0] : undefined;
}

/** Chooses which of the place names in a message is the incident's place. */
export function selectPlace(
  layout: MessageLayout,
  evidence: RegionEvidence,
): PlaceSelection | undefined {
  const mentions = listPlaceMentions(layout);
  const context = { layout, evidence, mentions };
  const selectBest = (options: PlaceMention[]): PlaceSelection | undefined => {
    const selections = options.flatMap(mention =>
      evaluateMention(mention, context),
    );
    return selections.find(isConfirmed) ?? selections[0];
  };

  const positionedMentions = mentions.filter(mention =>
    isInPlacePosition(layout, mention),
  );
  if (positionedMentions.length === 0) {
    return selectCorruptedPlace(context, 1) ?? selectBest(mentions);
  }
  const selection = selectBest(positionedMentions);
  // A bit error can leave the name of another place: "Gro~ingen", "Du Wilp".
  return selection?.candidates.length === 0 && evidence.indicatesGroningen
    ? (selectCorruptedPlace(context, countTokens(selection.mention) + 1) ??
        selection)
    : selection;
}
