import { createPublicKey } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http2';
import { pushDataSchema, type PushData } from '@torenwacht/common/pushData';
import { getToneFileName, TONES } from '@torenwacht/common/tones';
import { jwtVerify } from 'jose';
import * as v from 'valibot';
import type { MockCredentials } from './mockCredentials';
import { MAX_PAYLOAD_BYTES } from './mockProvider';

export const DEVICE_PATH = '/3/device/';

const payloadSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.strictObject({
    aps: v.strictObject({
      alert: v.strictObject({ title: v.string(), body: v.string() }),
      'thread-id': v.string(),
      'interruption-level': v.picklist(['passive', 'time-sensitive']),
      sound: v.optional(v.picklist(TONES.map(getToneFileName))),
    }),
    ...pushDataSchema.entries,
  }),
);

const HEADER_RULES = [
  [':method', /^POST$/, 405, 'MethodNotAllowed'],
  [':path', /^\/3\/device\/[^/?]+$/, 404, 'BadPath'],
  ['authorization', /^bearer /, 403, 'MissingProviderToken'],
  ['apns-push-type', /^alert$/, 400, 'InvalidPushType'],
  ['apns-priority', /^(1|5|10)$/, 400, 'BadPriority'],
  ['apns-expiration', /^\d{1,10}$/, 400, 'BadExpirationDate'],
  ['apns-collapse-id', /^.{1,64}$/, 400, 'BadCollapseId'],
] as const;

export class ApnsError extends Error {
  constructor(
    readonly status: number,
    readonly reason: string,
  ) {
    super(`${status} ${reason}`);
  }
}

/** Resolves with the app's keys of the payload, or rejects with an ApnsError. */
type RequestValidator = (
  headers: IncomingHttpHeaders,
  body: string,
) => Promise<PushData>;

function memoizeResults<Result>(
  computeResult: (input: string) => Result,
): (input: string) => Result {
  const results = new Map<string, Result>();
  return input => {
    if (!results.has(input)) {
      results.set(input, computeResult(input));
    }
    return results.get(input) as Result;
  };
}

function parsePayload(body: string): PushData {
  if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTES) {
    throw new ApnsError(413, 'PayloadTooLarge');
  }
  if (!v.safeParse(payloadSchema, body).success) {
    // Apple accepts any JSON object; this reason exists only in the mock.
    throw new ApnsError(400, 'UnexpectedPayload');
  }
  const payload = JSON.parse(body);
  delete payload.aps;
  return payload;
}

/** Each distinct JWT and body is verified once, so a fan-out stays cheap. */
export function createApnsRequestValidator(
  credentials: MockCredentials['apns'],
): RequestValidator {
  const publicKey = createPublicKey(credentials.key);
  const getPushData = memoizeResults(parsePayload);
  const isAuthorized = memoizeResults(authorization =>
    jwtVerify(authorization.replace('bearer ', ''), publicKey, {
      algorithms: ['ES256'],
      issuer: credentials.teamId,
      maxTokenAge: '1 hour',
    }).then(
      ({ protectedHeader }) => protectedHeader.kid === credentials.keyId,
      () => false,
    ),
  );

  return async (headers, body) => {
    for (const [name, pattern, status, reason] of HEADER_RULES) {
      if (!pattern.test(String(headers[name] ?? ''))) {
        throw new ApnsError(status, reason);
      }
    }
    if (!(await isAuthorized(String(headers.authorization)))) {
      throw new ApnsError(403, 'InvalidProviderToken');
    }
    if (headers['apns-topic'] !== credentials.topic) {
      throw new ApnsError(400, 'TopicDisallowed');
    }
    return getPushData(body);
  };
}
