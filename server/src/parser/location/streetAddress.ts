import type { Place } from '@torenwacht/common/places';
import type { MessageLayout } from '../messageLayout';
import { getKey, isNumberPart, type Token } from '../tokens';
import { PLACE_PREPOSITIONS, SITE_WORD } from '../vocabulary/addressWords';
import { RIDE_WORDS } from '../vocabulary/keywords';
import { createPin, formatSiteName, type Address } from './address';
import { getDistanceMeters } from './geometry';
import { matchInexactStreet, matchStreet } from './streetMatch';
import type { Street } from './streetRegister';
import {
  findNameIndex,
  findShortestNameIndex,
  formatStreetName,
  hasStreetEnding,
} from './unregisteredStreet';

/** Allows for the stretch of a street beyond its last address. */
const JUNCTION_MARGIN_METERS = 400;

/** A street name at the end of some tokens. */
interface StreetMention {
  name: string;
  registeredStreet: Street | null;
  precedingTokens: Token[];
}

/** Removes a house number, a postcode and the like from the end of `tokens`. */
function trimAddressEnd(tokens: Token[]): Token[] {
  const lastIndex = tokens.findLastIndex(
    ({ key }, index) =>
      !isNumberPart(tokens, index) &&
      !PLACE_PREPOSITIONS.has(key) &&
      !RIDE_WORDS.has(key),
  );
  return tokens.slice(0, lastIndex + 1);
}

function findRegisteredMention(
  tokens: Token[],
  place: Place | null,
  match: typeof matchStreet,
): StreetMention | null {
  const streetMatch = place && match(tokens, place);
  return (
    streetMatch && {
      name: streetMatch.street.name,
      registeredStreet: streetMatch.street,
      precedingTokens: tokens.slice(0, streetMatch.startIndex),
    }
  );
}

function createUnregisteredMention(
  layout: MessageLayout,
  tokens: Token[],
): StreetMention {
  const nameIndex = layout.isFreeText
    ? findShortestNameIndex(tokens)
    : findNameIndex(layout.text, tokens);
  return {
    name: formatStreetName(layout.text, tokens.slice(nameIndex)),
    registeredStreet: null,
    precedingTokens: tokens.slice(0, nameIndex),
  };
}

function findLastStreet(
  layout: MessageLayout,
  addressTokens: Token[],
  place: Place | null,
): StreetMention | null {
  const tokens = trimAddressEnd(addressTokens);
  const registeredMention =
    // Some names end in a number: "Laan 1940-1945".
    findRegisteredMention(
      addressTokens.slice(0, tokens.length + 1),
      place,
      matchStreet,
    ) ??
    findRegisteredMention(tokens, place, matchStreet) ??
    findRegisteredMention(tokens, place, matchInexactStreet);
  if (registeredMention || tokens.length === 0) {
    return registeredMention;
  }
  // After a class the control room's software always writes a street.
  const isStreetCertain =
    !layout.isFreeText &&
    layout.incidentClass !== null &&
    !SITE_WORD.test(getKey(tokens, tokens.length - 1));
  return isStreetCertain || hasStreetEnding(tokens)
    ? createUnregisteredMention(layout, tokens)
    : null;
}

function canIntersect(first: Street, second: Street): boolean {
  return (
    getDistanceMeters(first, second) <=
    first.radiusMeters + second.radiusMeters + JUNCTION_MARGIN_METERS
  );
}

/** Returns the street before `lastStreet` when that one is a cross street. */
function findCrossedStreet(
  layout: MessageLayout,
  lastStreet: StreetMention,
  place: Place | null,
): StreetMention | null {
  const tokens = lastStreet.precedingTokens;
  const mention = findRegisteredMention(tokens, place, matchStreet);
  if (mention?.registeredStreet && lastStreet.registeredStreet) {
    // A site can be named after a nearby street: "Zorgcentrum De Linde".
    const endsSiteName =
      mention.precedingTokens.length > 0 && !hasStreetEnding(tokens);
    return !endsSiteName &&
      canIntersect(mention.registeredStreet, lastStreet.registeredStreet)
      ? mention
      : null;
  }
  if (!hasStreetEnding(tokens)) {
    return null;
  }
  const crossedStreet = mention ?? createUnregisteredMention(layout, tokens);
  // A longer name before a registered street is a site: "Sporthal De Ringweg".
  const isSite =
    lastStreet.registeredStreet && crossedStreet.precedingTokens.length > 0;
  return isSite ? null : crossedStreet;
}

/** Reads `tokens` as "[site] street [cross street]" in `place`. */
export function parseStreetAddress(
  layout: MessageLayout,
  tokens: Token[],
  place: Place | null,
): Address {
  const lastStreet = findLastStreet(layout, tokens, place);
  const street =
    lastStreet && (findCrossedStreet(layout, lastStreet, place) ?? lastStreet);
  const pinnedStreet = street?.registeredStreet ?? lastStreet?.registeredStreet;
  const siteTokens = street?.precedingTokens ?? trimAddressEnd(tokens);
  return {
    street: street?.name ?? null,
    siteName: layout.isFreeText
      ? null
      : formatSiteName(layout.text, siteTokens),
    pin: pinnedStreet ? createPin(pinnedStreet, 'street') : null,
  };
}
