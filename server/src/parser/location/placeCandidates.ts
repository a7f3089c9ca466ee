import type { Place } from '@torenwacht/common/places';
import type { MessageLayout } from '../messageLayout';
import type { Token } from '../tokens';
import type { PlaceMention } from './placeMentions';
import { findPostcodeArea } from './postcodeAreas';
import { parseRoadAddress } from './roadAddress';
import { parseStreetAddress, type Address } from './streetAddress';

/** One place in the province that a mention can mean, with the address there. */
export interface PlaceCandidate {
  place: Place;
  address: Address;
  /** Whether the street, the road position or the postcode lies in `place`. */
  isConfirmed: boolean;
}

/** Whether the mention stands where the message's form has its place. */
export function isInPlacePosition(
  layout: MessageLayout,
  { startIndex, endIndex }: PlaceMention,
): boolean {
  return layout.isPoliceForm
    ? startIndex === layout.bodyIndex
    : startIndex < layout.trailerIndex && endIndex >= layout.trailerIndex;
}

export function parseAddress(
  layout: MessageLayout,
  tokens: Token[],
  place: Place | null,
): Address {
  const addressTokens = tokens.filter(({ isBracketed }) => !isBracketed);
  return (
    parseRoadAddress(layout, addressTokens, place) ??
    parseStreetAddress(layout, addressTokens, place)
  );
}

/** Reads the address before the mention, or else the one after it. */
export function parseAdjacentAddress(
  layout: MessageLayout,
  mention: PlaceMention,
  place: Place | null,
): Address {
  const { tokens, bodyIndex } = layout;
  const followingTokens = tokens.slice(mention.endIndex);
  if (layout.isPoliceForm && isInPlacePosition(layout, mention)) {
    return parseAddress(layout, followingTokens, place);
  }
  const precedingAddress = parseAddress(
    layout,
    tokens.slice(bodyIndex, mention.startIndex),
    place,
  );
  if (precedingAddress.pin || isInPlacePosition(layout, mention)) {
    return precedingAddress;
  }
  const followingAddress = parseAddress(layout, followingTokens, place);
  return followingAddress.pin || precedingAddress.street === null
    ? followingAddress
    : precedingAddress;
}

/** Lists the confirmed candidates, or all when the address confirms none. */
export function listPlaceCandidates(
  layout: MessageLayout,
  mention: PlaceMention,
): PlaceCandidate[] {
  const candidates = mention.localPlaces.map(place => {
    const address = parseAdjacentAddress(layout, mention, place);
    const isConfirmed =
      address.pin !== null ||
      findPostcodeArea(layout.tokens, place) !== undefined;
    return { place, address, isConfirmed };
  });
  const confirmedCandidates = candidates.filter(
    ({ isConfirmed }) => isConfirmed,
  );
  return confirmedCandidates.length > 0 ? confirmedCandidates : candidates;
}
