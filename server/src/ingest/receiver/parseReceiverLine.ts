import {
  clampToNow,
  MAX_LINE_LENGTH,
  type SourceMessage,
} from '../pagerMessage';
import { extractCapcodes, removeControlCharacters } from '../sourceText';
import { getAmsterdamOffsetMs, parseUtcTime } from '../sourceTime';
import {
  isBanner,
  isOtherPageType,
  type LineFields,
  matchMessageLayout,
  splitLinePrefix,
} from './lineLayouts';
import { parsePrefixTime } from './lineTime';
import type { FragmentFlag, MessagePart } from './messageParts';

const REJECTION_REASONS = {
  lineTooLong: `line is longer than ${MAX_LINE_LENGTH} characters`,
  jsonOutput:
    'multimon-ng --json drops the member capcodes of group messages; run it without --json',
  unknownFormat: 'line is not FLEX or FLEX_NEXT output of multimon-ng',
  malformedFields: 'FLEX line has a missing or malformed field',
  invalidTime: 'line has a date or time that does not exist',
};

export interface Rejection {
  code: keyof typeof REJECTION_REASONS;
  reason: string;
}

export interface LineRejection extends Rejection {
  /** Starts at 1. */
  lineNumber: number;
}

export type ParsedLine =
  | { kind: 'message'; message: SourceMessage }
  | { kind: 'part'; part: MessagePart }
  | { kind: 'ignored' }
  | { kind: 'rejected'; rejection: Rejection };

const IGNORED: ParsedLine = { kind: 'ignored' };
/** FLEX_NEXT prints tabs and line breaks as backslash sequences. */
const ESCAPED_WHITESPACE = /\\[tnr]/g;

function rejectLine(code: Rejection['code']): ParsedLine {
  return {
    kind: 'rejected',
    rejection: { code, reason: REJECTION_REASONS[code] },
  };
}

/**
 * Returns null for a fragment that FLEX_NEXT buffers: it prints that text
 * again in the C line, or in a PARTIAL line when the C never arrives.
 */
function getFragmentFlag({ flag, status }: LineFields): FragmentFlag | null {
  const letter = flag ?? status?.[0];
  if (status && !status.includes('ORPHAN')) {
    return letter === 'F' ? null : 'K';
  }
  return letter === 'F' || letter === 'C' ? letter : 'K';
}

function parseDecoderOutput(
  prefix: string,
  body: string,
  now: Date,
): ParsedLine {
  const fields = matchMessageLayout(body);
  if (!fields) {
    return isOtherPageType(body) ? IGNORED : rejectLine('malformedFields');
  }
  const sourceTime = fields.time
    ? parseUtcTime(fields.time)
    : parsePrefixTime(prefix, now, getAmsterdamOffsetMs);
  if (!sourceTime) {
    return rejectLine('invalidTime');
  }
  const flag = getFragmentFlag(fields);
  const text = body.startsWith('FLEX_NEXT')
    ? fields.text.replace(ESCAPED_WHITESPACE, ' ')
    : fields.text;
  if (flag === null || (flag === 'K' && text.trim() === '')) {
    return IGNORED;
  }

  const header = {
    capcodes: extractCapcodes(`${fields.capcodes} ${fields.members ?? ''}`),
    sourceTime,
    dispatchedAt: clampToNow(sourceTime, now),
    frame: fields.frame,
  };
  const isOneLinePerCapcode = body.startsWith('FLEX:');
  if (flag !== 'K' || isOneLinePerCapcode) {
    return { kind: 'part', part: { text, flag, ...header } };
  }
  return {
    kind: 'message',
    message: { text: text.trim(), source: 'receiver', ...header },
  };
}

/** Classifies one line of multimon-ng output, given without its line feed. */
export function parseReceiverLine(rawLine: string, now: Date): ParsedLine {
  const content = rawLine.endsWith('\r') ? rawLine.slice(0, -1) : rawLine;
  if (content.length > MAX_LINE_LENGTH) {
    return rejectLine('lineTooLong');
  }
  const line = removeControlCharacters(content);
  if (line.trim() === '' || isBanner(line)) {
    return IGNORED;
  }
  if (/^\s*\{\s*"/.test(line)) {
    return rejectLine('jsonOutput');
  }
  const sections = splitLinePrefix(line);
  return sections
    ? parseDecoderOutput(sections.prefix, sections.body, now)
    : rejectLine('unknownFormat');
}
