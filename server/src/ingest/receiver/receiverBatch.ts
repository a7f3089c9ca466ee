import type { SourceMessage } from '../pagerMessage';
import { splitLines } from './lineLayouts';
import type { MessagePart } from './messageParts';
import { type LineRejection, parseReceiverLine } from './parseReceiverLine';

const MAX_LISTED_REJECTIONS = 100;

export interface ReceiverBatch {
  messages: SourceMessage[];
  parts: MessagePart[];
  ignoredLineCount: number;
  rejectedLineCount: number;
  /** The first `MAX_LISTED_REJECTIONS` rejected lines. */
  rejections: LineRejection[];
}

/** Sorts the lines of one request by kind. Blank lines are not counted. */
export function parseReceiverBatch(text: string, now: Date): ReceiverBatch {
  const batch: ReceiverBatch = {
    messages: [],
    parts: [],
    ignoredLineCount: 0,
    rejectedLineCount: 0,
    rejections: [],
  };
  splitLines(text).forEach((line, index) => {
    if (line.trim() === '') {
      return;
    }
    const parsed = parseReceiverLine(line, now);
    switch (parsed.kind) {
      case 'message':
        batch.messages.push(parsed.message);
        break;
      case 'part':
        batch.parts.push(parsed.part);
        break;
      case 'ignored':
        batch.ignoredLineCount += 1;
        break;
      case 'rejected':
        batch.rejectedLineCount += 1;
        if (batch.rejections.length < MAX_LISTED_REJECTIONS) {
          batch.rejections.push({ lineNumber: index + 1, ...parsed.rejection });
        }
    }
  });
  return batch;
}
