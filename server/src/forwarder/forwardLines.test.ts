import { rm } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { registerCleanup } from '../../test/cleanup';
import { createFakeClock } from '../../test/fakeClock';
import { listSpooledLines } from '../../test/ingest/forwarderProcess';
import { startHttpStub } from '../../test/ingest/httpStub';
import { createTemporaryDirectory } from '../../test/temporaryFile';
import { waitUntil } from '../../test/waitUntil';
import { createLogger } from '../logger';
import { forwardLines } from './forwardLines';

const NOW = '2026-07-01T12:00:00.000Z';
const EMPTY_RESULT = {
  messageCount: 0,
  storedCount: 0,
  mergedCount: 0,
  duplicateCount: 0,
  ignoredLineCount: 0,
  rejectedLineCount: 0,
  rejections: [],
};

/** The server accepts a request unless `getFailure` returns a response. */
async function startForwarder(getFailure = () => null, directory = undefined) {
  const acceptedLines = [];
  const { url, requests } = await startHttpStub(request => {
    const failure = getFailure(request);
    if (failure) {
      return failure;
    }
    acceptedLines.push(...request.body.split('\n').filter(Boolean));
    return { body: JSON.stringify(EMPTY_RESULT) };
  });
  const spoolDirectory = directory ?? (await createTemporaryDirectory());
  const input = new PassThrough();
  const logLines = [];
  const errorMessage = forwardLines({
    input,
    config: {
      INGEST_URL: url,
      INGEST_TOKEN: 'token',
      SPOOL_DIRECTORY: spoolDirectory,
    },
    clock: createFakeClock(NOW),
    logger: createLogger('info', { write: line => logLines.push(line) }),
    drainTimeoutMs: 0,
  }).catch(error => error.message);

  /** Resolves with the forwarder's error message, if any. */
  function endInput(lines = []) {
    lines.forEach(line => input.write(`${line}\n`));
    input.end();
    return errorMessage;
  }

  registerCleanup(endInput);
  return { input, endInput, acceptedLines, requests, logLines, spoolDirectory };
}

function buildLines(count) {
  return Array.from({ length: count }, (_, index) =>
    `${index}`.padEnd(99, '.'),
  );
}

it('sends a line without waiting for more input', async () => {
  const { input, acceptedLines } = await startForwarder();

  input.write('first\n');

  await waitUntil(() => acceptedLines.length > 0);
  expect(acceptedLines).toEqual(['first']);
});

it('stamps a line that has no time', async () => {
  const { endInput, acceptedLines } = await startForwarder();
  const line = 'FLEX|1600/2/K/A|00.003|000401531|ALN|BR woning';

  await endInput([line]);

  expect(acceptedLines).toEqual([`${NOW}: ${line}`]);
});

it('deletes accepted lines from the spool', async () => {
  const { endInput, spoolDirectory } = await startForwarder();
  await endInput(['first', 'second']);
  expect(await listSpooledLines(spoolDirectory)).toEqual([]);
});

it.each([
  [{ statusCode: 401 }, /INGEST_TOKEN differs/],
  [{ statusCode: 404 }, /INGEST_URL answered with status 404/],
  [{ statusCode: 503 }, /INGEST_URL answered with status 503/],
  [{ body: '<html>' }, /without the counts of POST \/ingest/],
])('keeps the lines and names the cause after %j', async (failure, cause) => {
  const { endInput, spoolDirectory } = await startForwarder(() => failure);

  expect(await endInput(['first'])).toMatch(cause);
  expect(await listSpooledLines(spoolDirectory)).toEqual(['first']);
});

it('logs a wrong token once while the input stays open', async () => {
  const { input, requests, logLines } = await startForwarder(() => ({
    statusCode: 401,
  }));

  input.write('first\n');

  await waitUntil(() => requests.length >= 4);
  expect(logLines.filter(line => line.includes('INGEST_TOKEN'))).toHaveLength(
    1,
  );
});

it.each([
  ["the server's 1 MB", 1024 * 1024, 30_000],
  ["a proxy's 8 KB", 8 * 1024, 500],
])('sends a backlog above %s in order', async (_case, maxBytes, lineCount) => {
  const lines = buildLines(lineCount);
  const firstRun = await startForwarder(() => ({ statusCode: 503 }));
  await firstRun.endInput(lines);

  const { endInput, acceptedLines } = await startForwarder(
    ({ body }) => body.length > maxBytes && { statusCode: 413 },
    firstRun.spoolDirectory,
  );
  await endInput();

  expect(acceptedLines).toEqual(lines);
});

it('sends the lines around one that the server fails on, and keeps that one', async () => {
  const { endInput, acceptedLines, spoolDirectory } = await startForwarder(
    ({ body }) => body.includes('bad') && { statusCode: 500 },
  );

  expect(await endInput(['first', 'bad', 'last'])).toMatch(/refused some/);
  expect(acceptedLines).toEqual(['first', 'last']);
  expect(await listSpooledLines(spoolDirectory)).toEqual(['bad']);
});

it('retries a refused line after the lines behind it', async () => {
  const { input, acceptedLines } = await startForwarder(
    ({ body }) =>
      body.includes('bad') && acceptedLines.length === 0 && { statusCode: 500 },
  );

  input.write('bad\nlast\n');

  await waitUntil(() => acceptedLines.length === 2);
  expect(acceptedLines).toEqual(['last', 'bad']);
});

it('logs the reason for which the server skipped a line', async () => {
  const rejections = [{ lineNumber: 1, code: 'jsonOutput', reason: '--json' }];
  const { endInput, logLines } = await startForwarder(() => ({
    body: JSON.stringify({ ...EMPTY_RESULT, rejectedLineCount: 1, rejections }),
  }));

  await endInput(['{"capcode":401531}']);

  expect(logLines.join('')).toContain('"reasons":["--json"]');
});

it('still sends lines when the spool becomes unwritable', async () => {
  const { endInput, acceptedLines, logLines, spoolDirectory } =
    await startForwarder();
  await waitUntil(() => logLines.length > 0);
  await rm(spoolDirectory, { recursive: true });

  await endInput(['first']);

  expect(acceptedLines).toEqual(['first']);
});

it('refuses a SPOOL_DIRECTORY that is a file', async () => {
  const { endInput } = await startForwarder(undefined, __filename);
  expect(await endInput()).toMatch(/SPOOL_DIRECTORY must be a writable/);
});
