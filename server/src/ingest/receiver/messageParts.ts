import { SECOND_MS } from '@torenwacht/common/time';
import { isGroupCapcode } from '@torenwacht/common/units';
import { MAX_LINE_LENGTH, type SourceMessage } from '../pagerMessage';

/** The longest source time between two parts of one message. */
export const PART_TIMEOUT_MS = 30 * SECOND_MS;

export const FRAME_DURATION_MS = 1875;
export const FRAMES_PER_CYCLE = 128;
const FRAMES_PER_HOUR = 15 * FRAMES_PER_CYCLE;

/** K is a whole text, F a fragment that continues, and C the last fragment. */
export type FragmentFlag = 'K' | 'F' | 'C';

/** A line with a fragment of a message's text, or with one of its capcodes. */
export interface MessagePart extends Omit<SourceMessage, 'source'> {
  frame: string;
  flag: FragmentFlag;
}

export interface JoinedMessage<Part> {
  message: SourceMessage;
  parts: Part[];
}

/** The lines that print the same piece of text. */
interface Fragment<Part> {
  firstPart: Part;
  parts: Part[];
  capcodes: Set<string>;
}

/** The fragments of one message, in order. */
interface Sequence<Part> {
  firstPart: Part;
  lastPart: Part;
  fragments: Fragment<Part>[];
  text: string;
}

function getFrameIndex({ frame }: MessagePart): number {
  return Number(frame.slice(0, 2)) * FRAMES_PER_CYCLE + Number(frame.slice(3));
}

/** Negative when `to` precedes `from`. Frame numbers restart every hour. */
function countFramesBetween(from: MessagePart, to: MessagePart): number {
  const frameCount = getFrameIndex(to) - getFrameIndex(from);
  const hourCount = Math.round(frameCount / FRAMES_PER_HOUR);
  return frameCount - hourCount * FRAMES_PER_HOUR;
}

function getElapsedMs(from: MessagePart, to: MessagePart): number {
  return to.sourceTime.getTime() - from.sourceTime.getTime();
}

function hasGroupAddress(part: MessagePart): boolean {
  return part.capcodes.some(isGroupCapcode);
}

/**
 * Transmission order, with a group address before its members. Distant frames
 * of a log without times can be hours apart, so they keep their given order.
 */
function compareParts(first: MessagePart, second: MessagePart): number {
  const frameCount = countFramesBetween(second, first);
  const isNearFrame =
    Math.abs(frameCount) * FRAME_DURATION_MS <= PART_TIMEOUT_MS;
  const groupOrder =
    Number(hasGroupAddress(second)) - Number(hasGroupAddress(first));
  return (
    getElapsedMs(second, first) || (isNearFrame ? frameCount || groupOrder : 0)
  );
}

/** `part` has the flag, frame and text of `fragment`. */
function isSameTransmission(
  { firstPart, capcodes }: Fragment<MessagePart>,
  part: MessagePart,
): boolean {
  const isGroupMember = hasGroupAddress(firstPart) && !hasGroupAddress(part);
  const isDuplicate = part.capcodes.some(capcode => capcodes.has(capcode));
  return (
    getElapsedMs(firstPart, part) <= PART_TIMEOUT_MS &&
    (part.flag === 'K' || isGroupMember || isDuplicate)
  );
}

function groupIntoFragments<Part extends MessagePart>(
  parts: Part[],
): Fragment<Part>[] {
  const fragments: Fragment<Part>[] = [];
  const latestByContent = new Map<string, Fragment<Part>>();
  for (const part of parts.toSorted(compareParts)) {
    const content = `${part.flag}${part.frame}${part.text}`;
    let fragment = latestByContent.get(content);
    if (!fragment || !isSameTransmission(fragment, part)) {
      fragment = { firstPart: part, parts: [], capcodes: new Set() };
      fragments.push(fragment);
      latestByContent.set(content, fragment);
    }
    fragment.parts.push(part);
    for (const capcode of part.capcodes) {
      fragment.capcodes.add(capcode);
    }
  }
  return fragments;
}

/**
 * The first and a middle fragment are both printed as F. A middle fragment
 * fills the next frame, so a later F starts another message.
 */
function isContinuation(
  { lastPart, text }: Sequence<MessagePart>,
  part: MessagePart,
): boolean {
  const isMiddleFragment =
    part.flag === 'F' && Math.abs(countFramesBetween(lastPart, part)) <= 1;
  return (
    lastPart.flag === 'F' &&
    (part.flag === 'C' || isMiddleFragment) &&
    getElapsedMs(lastPart, part) <= PART_TIMEOUT_MS &&
    text.length + part.text.length <= MAX_LINE_LENGTH
  );
}

function groupIntoSequences<Part extends MessagePart>(
  fragments: Fragment<Part>[],
): Sequence<Part>[] {
  const sequences: Sequence<Part>[] = [];
  const latestByAddress = new Map<string | undefined, Sequence<Part>>();
  for (const fragment of fragments) {
    const part = fragment.firstPart;
    // Only the first fragment of a group message lists the members.
    const address = part.capcodes[0];
    let sequence = latestByAddress.get(address);
    if (!sequence || !isContinuation(sequence, part)) {
      sequence = { firstPart: part, lastPart: part, fragments: [], text: '' };
      sequences.push(sequence);
      latestByAddress.set(address, sequence);
    }
    sequence.lastPart = part;
    sequence.fragments.push(fragment);
    sequence.text += part.text;
  }
  return sequences;
}

function isFinished(
  { firstPart, lastPart }: Sequence<MessagePart>,
  newestLineMs: number,
): boolean {
  const isComplete = firstPart.flag !== 'C' && lastPart.flag !== 'F';
  const ageMs = newestLineMs - lastPart.dispatchedAt.getTime();
  return isComplete || ageMs > PART_TIMEOUT_MS;
}

/**
 * Joins `parts`, given in any order, into messages. A message that lacks its
 * first or last fragment is returned as received once `newestLineMs`, the time
 * of the receiver's newest line, shows that the fragment was lost. The wall
 * clock cannot show that, because the fragment may be in a forwarder's backlog.
 */
export function joinMessageParts<Part extends MessagePart>(
  parts: Part[],
  newestLineMs: number,
): JoinedMessage<Part>[] {
  return groupIntoSequences(groupIntoFragments(parts))
    .filter(sequence => isFinished(sequence, newestLineMs))
    .map(({ firstPart, fragments, text }) => ({
      parts: fragments.flatMap(fragment => fragment.parts),
      message: {
        text: text.trim(),
        capcodes: [...new Set(fragments.flatMap(item => [...item.capcodes]))],
        sourceTime: firstPart.sourceTime,
        dispatchedAt: firstPart.dispatchedAt,
        frame: firstPart.frame,
        source: 'receiver',
      },
    }));
}
