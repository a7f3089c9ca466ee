import { MINUTE_MS } from '@torenwacht/common/time';
import {
  parseUtcTime,
  resolveLocalTime,
  type UtcOffsetLookup,
} from '../sourceTime';
import { removeControlCharacters } from '../sourceText';
import { matchMessageLayout, splitLinePrefix } from './lineLayouts';

/** Written by the forwarder, and by --timestamp with --iso8601. */
const UTC_PREFIX = /\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?(?:[+-]\d\d:\d\d)?/;
/** Written by --timestamp. */
const LOCAL_PREFIX = /\d{4}-\d\d-\d\d \d\d:\d\d:\d\d/;

/** Returns `now` when `prefix` holds no time, and null for an invalid one. */
export function parsePrefixTime(
  prefix: string,
  now: Date,
  getLocalOffsetMs: UtcOffsetLookup,
): Date | null {
  const utcText = UTC_PREFIX.exec(prefix)?.[0];
  if (utcText) {
    return parseUtcTime(utcText);
  }
  const localText = LOCAL_PREFIX.exec(prefix)?.[0];
  if (localText) {
    const wallClock = parseUtcTime(localText);
    return wallClock && resolveLocalTime(wallClock, now, getLocalOffsetMs);
  }
  return now;
}

function getSystemOffsetMs(epochMs: number): number {
  return -new Date(epochMs).getTimezoneOffset() * MINUTE_MS;
}

/**
 * Puts a UTC time in front of a message line that has none, so that the line
 * means the same whenever it is sent. A --timestamp prefix is read in this
 * machine's time zone.
 */
export function stampReceiverLine(line: string, now: Date): string {
  const sections = splitLinePrefix(removeControlCharacters(line));
  const fields = sections && matchMessageLayout(sections.body);
  if (!fields || fields.time || UTC_PREFIX.test(sections.prefix)) {
    return line;
  }
  const time = parsePrefixTime(sections.prefix, now, getSystemOffsetMs);
  return time ? `${time.toISOString()}: ${line}` : line;
}
