import type { Readable } from 'node:stream';
import { MAX_LINE_LENGTH } from '../ingest/pagerMessage';
import { splitLines } from '../ingest/receiver/lineLayouts';

/** Bounds memory and disk use, and is still long enough to be refused. */
const TRUNCATED_LINE_LENGTH = 2 * MAX_LINE_LENGTH;

/**
 * Yields the non-blank lines of each chunk as soon as it arrives. Unlike
 * node:readline, it ends no line at a carriage return in a message's text.
 */
export async function* readLines(input: Readable): AsyncGenerator<string[]> {
  let incompleteLine = '';
  for await (const chunk of input.setEncoding('utf8')) {
    const lines = splitLines(`${incompleteLine}${chunk}`).map(line =>
      line.slice(0, TRUNCATED_LINE_LENGTH),
    );
    incompleteLine = lines.pop() ?? '';
    yield lines.filter(line => line.trim() !== '');
  }
  if (incompleteLine.trim() !== '') {
    yield [incompleteLine];
  }
}
