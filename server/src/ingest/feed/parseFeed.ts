import FeedParser from 'rss-parser';
import {
  clampToNow,
  MAX_LINE_LENGTH,
  type SourceMessage,
} from '../pagerMessage';
import { extractCapcodes, removeControlCharacters } from '../sourceText';
import { getAmsterdamOffsetMs, resolveLocalTime } from '../sourceTime';

/** A date that ends in its time of day names no time zone. */
const LOCAL_TIME_SUFFIX = /[ T]\d\d?:\d\d(?::\d\d)?$/;

export interface ParsedFeed {
  /** In reverse feed order, which is normally oldest first. */
  messages: SourceMessage[];
  /** Items without a title or date, or with a title over `MAX_LINE_LENGTH`. */
  skippedItemCount: number;
}

/** Returns an invalid Date when the item has no readable one. */
function parseItemTime(item: FeedParser.Item, now: Date): Date {
  const text = (item.pubDate ?? item.isoDate ?? '').trim();
  return LOCAL_TIME_SUFFIX.test(text)
    ? resolveLocalTime(new Date(`${text}Z`), now, getAmsterdamOffsetMs)
    : new Date(text.replace('CEST', '+0200').replace('CET', '+0100'));
}

/** An item without a date is skipped: an old one would be pushed as an alarm. */
function parseItem(item: FeedParser.Item, now: Date): SourceMessage | null {
  // rss-parser returns an element without text as an object.
  if (typeof item.title !== 'string' || typeof item.pubDate === 'object') {
    return null;
  }
  const text = removeControlCharacters(item.title).trim();
  const sourceTime = parseItemTime(item, now);
  const hasValidTime = sourceTime.getTime() >= 0;
  if (text === '' || text.length > MAX_LINE_LENGTH || !hasValidTime) {
    return null;
  }
  const description = item.contentSnippet ?? item.summary ?? '';
  return {
    text,
    // A seven-digit number in the message itself is no capcode.
    capcodes: extractCapcodes(description.replace(text, ' ')),
    sourceTime,
    dispatchedAt: clampToNow(sourceTime, now),
    frame: null,
    source: 'feed',
  };
}

/** Some feeds have one item per capcode, each with the same title and date. */
function mergeCapcodeItems(messages: SourceMessage[]): SourceMessage[] {
  const messageByKey = new Map<string, SourceMessage>();
  for (const message of messages) {
    const key = `${message.sourceTime.getTime()} ${message.text}`;
    const earlierCapcodes = messageByKey.get(key)?.capcodes ?? [];
    const capcodes = [...new Set([...earlierCapcodes, ...message.capcodes])];
    messageByKey.set(key, { ...message, capcodes });
  }
  return [...messageByKey.values()];
}

/** Reads an RSS or Atom document; rejects when `xml` is neither. */
export async function parseFeed(xml: string, now: Date): Promise<ParsedFeed> {
  const { items } = await new FeedParser({ defaultRSS: 2 }).parseString(xml);
  const messages = items.flatMap(item => parseItem(item, now) ?? []);
  return {
    messages: mergeCapcodeItems(messages).reverse(),
    skippedItemCount: items.length - messages.length,
  };
}
