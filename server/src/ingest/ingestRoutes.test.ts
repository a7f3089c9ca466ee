import { PassThrough } from 'node:stream';
import { DEV_INGEST_TOKEN } from '../../../dev/credentials';
import { formatReceiverLine } from '../../../dev/receiver/formatReceiverLine';
import {
  buildAlarmText,
  buildAlarmTexts,
  formatAlarmLine,
  INGEST_HEADERS,
  listStoredTexts,
  postLines,
} from '../../test/ingest/ingestRequests';
import { createTestServer } from '../../test/testServer';
import { MAX_BODY_BYTES } from './ingestRoutes';

const TEXT = buildAlarmText();

function postBody(server, body, headers = INGEST_HEADERS) {
  return server.inject({ method: 'POST', url: '/ingest', headers, body });
}

describe('authorization', () => {
  it.each([
    ['no token', {}],
    ['a wrong token', { authorization: 'Bearer wrong' }],
    ['a longer token', { authorization: `Bearer ${DEV_INGEST_TOKEN}x` }],
    ['another scheme', { authorization: `Basic ${DEV_INGEST_TOKEN}` }],
  ])('answers 401 to %s and stores nothing', async (_case, headers) => {
    const { server, database } = await createTestServer();

    const response = await postBody(server, formatAlarmLine(TEXT), {
      'content-type': 'text/plain',
      ...headers,
    });

    expect(response.statusCode).toBe(401);
    expect(await listStoredTexts(database)).toEqual([]);
  });

  it('refuses a wrong token without waiting for the body', async () => {
    const { server } = await createTestServer();
    const unfinishedBody = new PassThrough();

    const response = await postBody(server, unfinishedBody, {
      ...INGEST_HEADERS,
      authorization: 'Bearer wrong',
    });

    expect(response.statusCode).toBe(401);
  });
});

describe('body', () => {
  it.each([
    [0, 200],
    [MAX_BODY_BYTES, 200],
    [MAX_BODY_BYTES + 1, 413],
  ])('answers a body of %i bytes with %i', async (byteCount, statusCode) => {
    const { server } = await createTestServer();
    const response = await postBody(server, 'x'.repeat(byteCount));
    expect(response.statusCode).toBe(statusCode);
  });

  it('names the expected content type when it gets another', async () => {
    const { server } = await createTestServer();

    const response = await postBody(server, '{}', {
      ...INGEST_HEADERS,
      'content-type': 'application/json',
    });

    expect(response.json()).toMatchObject({
      statusCode: 415,
      message: 'Content-Type must be text/plain',
    });
  });

  it('stores a line with a NUL byte and invalid UTF-8', async () => {
    const { server, database } = await createTestServer();

    await postBody(
      server,
      Buffer.from(formatAlarmLine(`${TEXT} \0\xff`), 'latin1'),
    );

    expect(await listStoredTexts(database)).toEqual([`${TEXT} \ufffd`]);
  });
});

describe('counts', () => {
  it('counts every kind of line', async () => {
    const { server } = await createTestServer();
    const time = new Date();

    const response = await postLines(server, [
      'Enabled demodulators: FLEX',
      formatAlarmLine(TEXT, time),
      formatAlarmLine(TEXT, time),
      formatReceiverLine({ time, capcodes: ['0401998'], text: TEXT }),
      formatReceiverLine({
        time,
        capcodes: ['1120116'],
        text: 'A2 Oss Rit: 17',
      }),
      'FLEX|1600/2',
    ]);

    expect(response.json()).toEqual({
      messageCount: 4,
      storedCount: 1,
      mergedCount: 1,
      duplicateCount: 1,
      ignoredLineCount: 1,
      rejectedLineCount: 1,
      rejections: [
        {
          lineNumber: 6,
          code: 'malformedFields',
          reason: 'FLEX line has a missing or malformed field',
        },
      ],
    });
  });

  it('stores the lines around malformed ones', async () => {
    const { server, database } = await createTestServer();
    const texts = buildAlarmTexts(2);

    await postLines(server, [
      formatAlarmLine(texts[0]),
      'noise',
      formatAlarmLine('x'.repeat(5000)),
      formatAlarmLine(texts[1]),
    ]);

    expect(await listStoredTexts(database)).toEqual(texts);
  });

  it('lists only the first 100 of many rejected lines', async () => {
    const { server } = await createTestServer();

    const result = (await postBody(server, 'noise\n'.repeat(5000))).json();

    expect(result.rejectedLineCount).toBe(5000);
    expect(result.rejections).toHaveLength(100);
  });
});
