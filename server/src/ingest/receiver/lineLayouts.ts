/** The fields of an ALN line, as printed. */
export interface LineFields {
  /** The time inside the line: UTC, unless it ends in an offset. */
  time?: string;
  frame: string;
  capcodes: string;
  /** The group members that FLEX_NEXT before 1.6 prints in front of the text. */
  members?: string;
  /** K, F or C; FLEX before 1.1.6 prints none. */
  flag?: string;
  /** The flag list of FLEX_NEXT from 1.6, such as "C.1/0.N0.R0.K+.SIG+". */
  status?: string;
  text: string;
}

const DECODER_NAME = /FLEX(?:_NEXT)?[|:]/;
/** A bare carriage return is message text, unless another line follows it. */
const LINE_END = /\n|\r(?=.{0,80}FLEX(?:_NEXT)?[|:])/;

const TIME = String.raw`(?<time>\d{4}-\d\d-\d\d \d\d:\d\d:\d\d(?:[+-]\d\d:\d\d)?)`;
const SPEED = String.raw`\d{4}/\d`;
const FRAME = String.raw`(?<frame>\d\d\.\d{3})`;
const CAPCODES = String.raw`(?<capcodes>\d{7,10}(?: \d{7,10})*)`;
const FLAG = '(?<flag>[KFC])';
const TEXT = '(?<text>.*)';

const MESSAGE_LAYOUTS = [
  // FLEX from 1.1.9; --flex-no-ts omits the time.
  String.raw`FLEX\|(?:${TIME}\|)?${SPEED}/${FLAG}/[A-D]\|${FRAME}\|${CAPCODES}\|ALN\|${TEXT}`,
  // FLEX up to 1.1.8.
  String.raw`FLEX: ${TIME} ${SPEED}/(?:${FLAG}/)?[A-D] ${FRAME} \[${CAPCODES}\] ALN(?: |$)${TEXT}`,
  // FLEX_NEXT from 1.6.
  String.raw`FLEX_NEXT\|${TIME}\|${SPEED}\|${FRAME}\.[A-D]\|${CAPCODES}\|.\|ALN\|(?<status>[^|]+)\|${TEXT}`,
  // FLEX_NEXT before 1.6, to one capcode and to a group.
  String.raw`FLEX_NEXT\|${SPEED}\|${FRAME}\.[A-D]\|${CAPCODES}\|[LS]S\|\d\|ALN\|\d\.\d\.${FLAG}\|${TEXT}`,
  String.raw`FLEX_NEXT\|${SPEED}\|${FRAME}\.[A-D]\|${CAPCODES}\|[LS]G\|\d\|ALN\|\d\.\d\.${FLAG}\|(?<members>(?:000\d{7}\|)*)${TEXT}`,
].map(layout => new RegExp(`^${layout}`, 's'));

/** A page of another type than ALN, such as NUM, TON or INS. */
const OTHER_PAGE_TYPE =
  /^FLEX(?:(?!ALN).)*?(?:\d{7}\]?[ |](?:\w{1,2}\|){0,2}(?!ALN)[A-Z]{3}|\|SysMsg_)/;
const BANNER =
  /^\s*(?:multimon-ng |\(C\) \d{4}|(?:Available|Enabled) demodulators:)/;

export function splitLines(text: string): string[] {
  return text.split(LINE_END);
}

/**
 * Splits `line` into the decoder's output and what --label, --timestamp and
 * the forwarder put in front of it. Returns null for other text.
 */
export function splitLinePrefix(
  line: string,
): { prefix: string; body: string } | null {
  const bodyIndex = line.search(DECODER_NAME);
  return bodyIndex === -1
    ? null
    : { prefix: line.slice(0, bodyIndex), body: line.slice(bodyIndex) };
}

export function matchMessageLayout(body: string): LineFields | null {
  for (const layout of MESSAGE_LAYOUTS) {
    const groups = layout.exec(body)?.groups;
    if (groups) {
      const { frame = '', capcodes = '', text = '' } = groups;
      return { ...groups, frame, capcodes, text };
    }
  }
  return null;
}

export function isOtherPageType(body: string): boolean {
  return OTHER_PAGE_TYPE.test(body);
}

export function isBanner(line: string): boolean {
  return BANNER.test(line);
}
