import type { MessageLayout } from '../messageLayout';
import {
  isLocalPlace,
  isOrdinaryWord,
  type SelectionContext,
} from './localPlaceRules';
import {
  isConfirmed,
  isInPlacePosition,
  listPlaceCandidates,
  type PlaceSelection,
} from './placeCandidates';
import {
  listCorruptedMentions,
  listPlaceMentions,
  type PlaceMention,
} from './placeMentions';
import type { RegionEvidence } from './regionEvidence';

function countTokens({ startIndex, endIndex }: PlaceMention): number {
  return endIndex - startIndex;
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

/** Prefers a mention that its address confirms. */
function selectBestMention(
  mentions: PlaceMention[],
  context: SelectionContext,
): PlaceSelection | undefined {
  const selections = mentions.flatMap(mention =>
    evaluateMention(mention, context),
  );
  return selections.find(isConfirmed) ?? selections[0];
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
  const positionedMentions = mentions.filter(mention =>
    isInPlacePosition(layout, mention),
  );
  if (positionedMentions.length === 0) {
    return (
      selectCorruptedPlace(context, 1) ?? selectBestMention(mentions, context)
    );
  }
  const selection = selectBestMention(positionedMentions, context);
  // A bit error can leave the name of another place: "Gro~ingen", "Du Wilp".
  return selection?.candidates.length === 0 && evidence.indicatesGroningen
    ? (selectCorruptedPlace(context, countTokens(selection.mention) + 1) ??
        selection)
    : selection;
}
