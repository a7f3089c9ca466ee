import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getErrorMessage } from '../../server/src/errorMessage';
import { readReceiverLog } from '../../server/src/ingest/receiver/receiverReader';
import type { ReceiverLineFields } from '../receiver/formatReceiverLine';

export interface Replay {
  fileName: string;
  messages: ReceiverLineFields[];
  /** One entry per line that is not receiver output, such as "line 3: ...". */
  problems: string[];
}

/** Reads a receiver log and shifts its times so that the newest equals `now`. */
export async function readReplay(filePath: string, now: Date): Promise<Replay> {
  const content = await readFile(filePath, 'utf8').catch((error: unknown) => {
    throw new Error(`Cannot read the --replay file: ${getErrorMessage(error)}`);
  });
  const { messages, rejections } = readReceiverLog(content, now);
  const problems = rejections.map(
    ({ lineNumber, reason }) => `line ${lineNumber}: ${reason}`,
  );
  if (messages.length === 0) {
    throw new Error(
      `${filePath} holds no pager message (${problems[0] ?? 'no ALN line'}). Pass a multimon-ng log to --replay.`,
    );
  }

  const newestTimeMs = messages.reduce(
    (timeMs, { sourceTime }) => Math.max(timeMs, sourceTime.getTime()),
    0,
  );
  const shiftMs = now.getTime() - newestTimeMs;
  return {
    fileName: path.basename(filePath),
    problems,
    messages: messages.map(({ sourceTime, capcodes, text, frame }) => ({
      time: new Date(sourceTime.getTime() + shiftMs),
      frame: frame ?? undefined,
      capcodes,
      text,
    })),
  };
}
