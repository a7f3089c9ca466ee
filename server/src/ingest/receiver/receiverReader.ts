import type { SourceMessage } from '../pagerMessage';
import { splitLines } from './lineLayouts';
import { joinMessageParts, type MessagePart } from './messageParts';
import {
  type LineRejection,
  parseReceiverLine,
  type Rejection,
} from './parseReceiverLine';

export interface ReceiverReader {
  /**
   * Returns the messages that are finished after `line`. A message of several
   * lines is returned with the line after it, which may add a capcode.
   */
  readLine(
    line: string,
    now: Date,
  ): { messages: SourceMessage[]; rejection: Rejection | null };
  /** Returns the remaining messages at the end of the input. */
  flushMessages(): SourceMessage[];
}

/** Reads one stream of receiver lines, keeping unfinished messages in memory. */
export function createReceiverReader(): ReceiverReader {
  let pendingParts: MessagePart[] = [];
  let newestLineMs = 0;

  function takeFinishedMessages(untilMs: number): SourceMessage[] {
    const joined = joinMessageParts(pendingParts, untilMs);
    const usedParts = new Set(joined.flatMap(({ parts }) => parts));
    pendingParts = pendingParts.filter(part => !usedParts.has(part));
    return joined.map(({ message }) => message).filter(({ text }) => text);
  }

  function readPart(part: MessagePart): SourceMessage[] {
    const isRepeatedText = pendingParts.at(-1)?.text === part.text;
    newestLineMs = part.dispatchedAt.getTime();
    const messages = isRepeatedText ? [] : takeFinishedMessages(newestLineMs);
    pendingParts.push(part);
    return messages;
  }

  function readMessage(message: SourceMessage): SourceMessage[] {
    newestLineMs = message.dispatchedAt.getTime();
    return [...takeFinishedMessages(newestLineMs), message];
  }

  return {
    readLine(line, now) {
      const parsed = parseReceiverLine(line, now);
      switch (parsed.kind) {
        case 'message':
          return { messages: readMessage(parsed.message), rejection: null };
        case 'part':
          return { messages: readPart(parsed.part), rejection: null };
        case 'ignored':
          return { messages: [], rejection: null };
        case 'rejected':
          return {
            messages: takeFinishedMessages(newestLineMs),
            rejection: parsed.rejection,
          };
      }
    },
    flushMessages: () => takeFinishedMessages(Infinity),
  };
}

/** Reads a whole receiver log. */
export function readReceiverLog(
  text: string,
  now: Date,
): { messages: SourceMessage[]; rejections: LineRejection[] } {
  const reader = createReceiverReader();
  const results = splitLines(text).map(line => reader.readLine(line, now));
  return {
    messages: [
      ...results.flatMap(({ messages }) => messages),
      ...reader.flushMessages(),
    ],
    rejections: results.flatMap(({ rejection }, index) =>
      rejection ? { lineNumber: index + 1, ...rejection } : [],
    ),
  };
}
