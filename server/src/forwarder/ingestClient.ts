import { MINUTE_MS, SECOND_MS } from '@torenwacht/common/time';
import { Agent, request } from 'undici';
import * as v from 'valibot';
import { getErrorMessage } from '../errorMessage';
import { type IngestResult, ingestResultSchema } from '../ingest/ingestResult';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** Longer than the usual gap between lines, so that few need a TLS handshake. */
const KEEP_ALIVE_TIMEOUT_MS = MINUTE_MS;

export interface PostFailure {
  status: 'unauthorized' | 'failed';
  reason: string;
}

export type PostResult =
  { status: 'accepted'; result: IngestResult } | PostFailure;

export interface IngestClient {
  /** Never rejects. */
  postLines(lines: string[]): Promise<PostResult>;
  close(): Promise<void>;
}

function describeErrorStatus(statusCode: number): PostFailure {
  if (statusCode === 401) {
    return {
      status: 'unauthorized',
      reason: "INGEST_TOKEN differs from the server's token (status 401)",
    };
  }
  return {
    status: 'failed',
    reason: `INGEST_URL answered with status ${statusCode}`,
  };
}

export function createIngestClient(url: string, token: string): IngestClient {
  const dispatcher = new Agent({
    connectTimeout: REQUEST_TIMEOUT_MS,
    headersTimeout: REQUEST_TIMEOUT_MS,
    bodyTimeout: REQUEST_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  });

  async function sendRequest(lines: string[]): Promise<PostResult> {
    const { statusCode, body } = await request(url, {
      dispatcher,
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'text/plain; charset=utf-8',
      },
      body: `${lines.join('\n')}\n`,
    });
    if (statusCode !== 200) {
      await body.dump();
      return describeErrorStatus(statusCode);
    }
    // A captive portal or another site also answers 200, and stores nothing.
    const result = await body.json().catch(() => null);
    return v.is(ingestResultSchema, result)
      ? { status: 'accepted', result }
      : {
          status: 'failed',
          reason: 'INGEST_URL answered 200 without the counts of POST /ingest',
        };
  }

  return {
    postLines: lines =>
      sendRequest(lines).catch((error: unknown) => ({
        status: 'failed',
        reason: `INGEST_URL is unreachable (${getErrorMessage(error)})`,
      })),
    close: () => dispatcher.destroy(),
  };
}
