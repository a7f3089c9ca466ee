import type { Place } from '@torenwacht/common/places';
import type { MessageLayout } from '../messageLayout';
import type { Token } from '../tokens';
import { NO_ADDRESS, type Address } from './address';
import type { PlaceMention } from './placeMentions';
import { findPostcodeArea } from './postcodeAreas';
import { parseRoadAddress } from './roadAddress';
import { parseStreetAddress } from './streetAddress';
import { hasStreetEnding } from './unregisteredStreet';

/** One place in the province that a mention can mean, with the address there. */
export interface PlaceCandidate {
  place: Place;
  address: Address;
  /** Whether the street, the road position or the postcode lies in `place`. */
  isConfirmed: boolean;
}

export interface PlaceSelection {
  mention: PlaceMention;
  /** Empty when the mention means a place outside the province. */
  candidates: PlaceCandidate[];
}

export function isConfirmed({ candidates }: PlaceSelection): boolean {
  return candidates.some(candidate => candidate.isConfirmed);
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
  // The class can come last: "Prio 1 Hereweg Groningen Overval".
  if (mention.startIndex < bodyIndex) {
    const address = parseAddress(
      layout,
      tokens.slice(0, mention.startIndex),
      place,
    );
    if (address.pin) {
      return { ...address, siteName: null };
    }
  }
  const precedingTokens = tokens.slice(bodyIndex, mention.startIndex);
  const precedingAddress = parseAddress(layout, precedingTokens, place);
  if (precedingAddress.pin || isInPlacePosition(layout, mention)) {
    return precedingAddress;
  }
  const followingAddress = parseAddress(layout, followingTokens, place);
  if (followingAddress.pin || hasStreetEnding(followingTokens)) {
    return followingAddress;
  }
  return layout.isFreeText || hasStreetEnding(precedingTokens)
    ? precedingAddress
    : NO_ADDRESS;
}

/** Lists the confirmed candidates, or all when the address confirms none. */
export function listPlaceCandidates(
  layout: MessageLayout,
  mention: PlaceMention,
): PlaceCandidate[] {
  const candidates = mention.localPlaces.map(place => {
    const address = parseAdjacentAddress(layout, mention, place);
    const point = address.pin ?? findPostcodeArea(layout.tokens, place);
    return { place, address, isConfirmed: point !== undefined };
  });
  const confirmedCandidates = candidates.filter(
    candidate => candidate.isConfirmed,
  );
  return confirmedCandidates.length > 0 ? confirmedCandidates : candidates;
}
