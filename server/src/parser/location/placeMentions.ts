import type { Place } from '@torenwacht/common/places';
import type { MessageLayout } from '../messageLayout';
import {
  createPhraseIndex,
  listPhrases,
  matchPhrase,
  type PhraseMatch,
} from '../phraseIndex';
import { getKey, joinKeys, splitTokens } from '../tokens';
import { HOME_PROVINCE, PLACE_SUFFIXES } from '../vocabulary/placeWords';
import { isCorruptedName } from './corruptedNames';
import {
  getNamesakes,
  LOCAL_PLACE_KEYS,
  MUNICIPALITY_NAMES,
  PLACE_KEYS,
  type Namesakes,
} from './placeRegister';
import { listStreetsInPlace } from './streetRegister';

/** A place name in a message, narrowed down by its suffix. */
export interface PlaceMention extends Namesakes {
  startIndex: number;
  /** The index of the first token after the name and its suffix. */
  endIndex: number;
}

const MIN_CORRUPTED_KEY_LENGTH = 3;
const CORRUPTED_NAME_TOKEN_COUNTS = [3, 2, 1];

const placeIndex = createPhraseIndex(
  PLACE_KEYS.map(key => [key, getNamesakes(key)] as const),
);

const suffixIndex = createPhraseIndex([
  ...MUNICIPALITY_NAMES.entries(),
  ...PLACE_SUFFIXES,
]);

/** A village in two municipalities becomes its part in `area`. */
function narrowLocalPlace(place: Place, area: string): Place[] {
  if (
    listStreetsInPlace(place.name).some(
      ({ municipality }) => municipality === area,
    )
  ) {
    return [{ ...place, municipality: area }];
  }
  return area === HOME_PROVINCE ? [place] : [];
}

function applySuffix(
  { text, tokens }: MessageLayout,
  { value: namesakes, startIndex, endIndex }: PhraseMatch<Namesakes>,
): PlaceMention {
  const bareMention = { startIndex, endIndex, ...namesakes };
  const suffix = matchPhrase(
    suffixIndex,
    tokens,
    getKey(tokens, endIndex) === 'gem' ? endIndex + 1 : endIndex,
  );
  // In "Zuidwolde Dr. Bosstraat" the abbreviation is a title, not Drenthe.
  if (
    !suffix ||
    /^\w\w\. ?\p{L}/u.test(text.slice(tokens[endIndex]?.startOffset))
  ) {
    return bareMention;
  }
  const area = suffix.value;
  const localPlaces = namesakes.localPlaces.flatMap(place =>
    narrowLocalPlace(place, area),
  );
  const externalPlaces = namesakes.externalPlaces.filter(
    place => place.province === area || place.municipality === area,
  );
  return localPlaces.length + externalPlaces.length > 0
    ? { localPlaces, externalPlaces, startIndex, endIndex: suffix.endIndex }
    : bareMention;
}

export function startsWithMultiWordPlace(text: string): boolean {
  const match = matchPhrase(placeIndex, splitTokens(text), 0);
  return match !== null && match.endIndex > 1;
}

/** Lists every place name in the message, also those in street and site names. */
export function listPlaceMentions(layout: MessageLayout): PlaceMention[] {
  const matches = listPhrases(placeIndex, layout.tokens);
  // "Ten Boer" does not also mention the Frisian village Boer.
  const outermostMatches = matches.filter(
    ({ endIndex }, index) => endIndex > (matches[index - 1]?.endIndex ?? 0),
  );
  return outermostMatches.map(match => applySuffix(layout, match));
}

/** Reads a cut-off or garbled name where the message's form has its place. */
export function listCorruptedMentions(layout: MessageLayout): PlaceMention[] {
  const { tokens, bodyIndex, trailerIndex, isPoliceForm } = layout;
  const hasSuffix = /^g[nr]$/.test(getKey(tokens, trailerIndex - 1));
  const nameEndIndex = hasSuffix ? trailerIndex - 1 : trailerIndex;
  return CORRUPTED_NAME_TOKEN_COUNTS.flatMap(tokenCount => {
    const startIndex = isPoliceForm ? bodyIndex : nameEndIndex - tokenCount;
    const endIndex = startIndex + tokenCount;
    const key = joinKeys(tokens.slice(startIndex, endIndex));
    if (startIndex < bodyIndex || key.length < MIN_CORRUPTED_KEY_LENGTH) {
      return [];
    }
    return LOCAL_PLACE_KEYS.filter(placeKey =>
      isCorruptedName(key, placeKey),
    ).map(placeKey =>
      applySuffix(layout, {
        value: getNamesakes(placeKey),
        startIndex,
        endIndex,
      }),
    );
  });
}
