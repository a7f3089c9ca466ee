import { SECOND_MS } from '@torenwacht/common/time';
import * as v from 'valibot';
import { getErrorMessage } from '../../errorMessage';
import type { SendResult } from '../pushSender';
import { CredentialError } from './accessTokenCache';

/** The delays that Google prescribes for a response without Retry-After. */
const QUOTA_DELAY_SECONDS = 60;
const SERVER_ERROR_DELAY_SECONDS = 10;

const errorBodySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    error: v.object({
      status: v.optional(v.string()),
      message: v.optional(v.string(), ''),
      details: v.optional(
        v.array(v.object({ errorCode: v.optional(v.string()) })),
        [],
      ),
    }),
  }),
);

export interface FcmErrorResponse {
  statusCode: number;
  retryAfter: string | undefined;
  body: string;
}

/** A gateway may answer with HTML, in which case the status is the reason. */
function parseError({ statusCode, body }: FcmErrorResponse): {
  reason: string;
  message: string;
} {
  const parsed = v.safeParse(errorBodySchema, body);
  const error = parsed.success ? parsed.output.error : undefined;
  const errorCode = error?.details.find(detail => detail.errorCode)?.errorCode;
  return {
    reason: errorCode ?? error?.status ?? `HTTP ${statusCode}`,
    message: error?.message ?? '',
  };
}

/** `retryAfter` is a number of seconds or an HTTP date. */
function getRetryDelaySeconds(
  { statusCode, retryAfter = '' }: FcmErrorResponse,
  now: Date,
): number {
  const seconds = /^\d+$/.test(retryAfter)
    ? Number(retryAfter)
    : Math.ceil((Date.parse(retryAfter) - now.getTime()) / SECOND_MS);
  if (!Number.isNaN(seconds)) {
    return seconds;
  }
  return statusCode === 429 ? QUOTA_DELAY_SECONDS : SERVER_ERROR_DELAY_SECONDS;
}

export function classifyFcmResponse(
  response: FcmErrorResponse,
  now: Date,
): SendResult {
  const { statusCode } = response;
  const { reason, message } = parseError(response);
  if (reason === 'UNREGISTERED') {
    return { status: 'unregistered' };
  }
  // INVALID_ARGUMENT also reports a bad payload, which must not drop a token.
  if (reason === 'INVALID_ARGUMENT' && /registration token/i.test(message)) {
    return { status: 'unregistered' };
  }
  if (statusCode === 429 || statusCode >= 500) {
    const retryAfterSeconds = getRetryDelaySeconds(response, now);
    return { status: 'retry', reason, retryAfterSeconds };
  }
  if (statusCode === 401 && reason !== 'THIRD_PARTY_AUTH_ERROR') {
    return { status: 'retry', reason };
  }
  return reason === 'SENDER_ID_MISMATCH'
    ? { status: 'rejected', reason }
    : { status: 'configurationFault', reason };
}

/** Classifies an error that was thrown before FCM responded. */
export function classifyRequestError(error: Error): SendResult {
  return error instanceof CredentialError
    ? { status: 'configurationFault', reason: error.message }
    : { status: 'retry', reason: getErrorMessage(error) };
}
