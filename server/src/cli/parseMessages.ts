import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createUnitIndex } from '@torenwacht/common/units';
import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';
import type { PagerMessage } from '../ingest/pagerMessage';
import { createReceiverReader } from '../ingest/receiver/receiverReader';
import { removeControlCharacters } from '../ingest/sourceText';
import { parseIncident } from '../parser/parseIncident';
import { createTextMessage } from '../parser/textMessage';
import { runCommand } from './runCommand';

const unitIndex = createUnitIndex(BUNDLED_UNITS);

/** A line in no receiver format is a bare message text. */
async function* readMessages(
  lines: AsyncIterable<string>,
): AsyncGenerator<PagerMessage> {
  const reader = createReceiverReader();
  let lineNumber = 0;
  for await (const line of lines) {
    lineNumber++;
    const now = new Date();
    const { messages, rejection } = reader.readLine(line, now);
    yield* messages;
    if (rejection?.code === 'unknownFormat') {
      yield createTextMessage(removeControlCharacters(line), [], now);
    } else if (rejection) {
      console.error(`Line ${lineNumber} skipped: ${rejection.reason}`);
    }
  }
  yield* reader.flushMessages();
}

async function* formatIncidents(
  messages: AsyncIterable<PagerMessage>,
): AsyncGenerator<string> {
  for await (const message of messages) {
    yield `${JSON.stringify(parseIncident(message, unitIndex))}\n`;
  }
}

/** A reader such as `head` may close stdout early. */
function ignoreClosedPipe(error: NodeJS.ErrnoException): void {
  if (error.code !== 'EPIPE') {
    throw error;
  }
}

runCommand(async () => {
  if (process.argv.length > 2) {
    throw new Error(
      'parse:messages takes no arguments. Usage: npm run -s parse:messages < FILE',
    );
  }
  const lines = createInterface({ input: process.stdin, crlfDelay: Infinity });
  await pipeline(readMessages(lines), formatIncidents, process.stdout).catch(
    ignoreClosedPipe,
  );
  process.stdin.destroy();
});
