import { createPublicKey, randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import { text } from 'node:stream/consumers';
import { pushDataSchema } from '@torenwacht/common/pushData';
import { jwtVerify } from 'jose';
import * as v from 'valibot';
import type { MockCredentials } from './mockCredentials';
import {
  listenOnLoopback,
  MAX_PAYLOAD_BYTES,
  MOCK_RETRY_AFTER_SECONDS,
  type MockHandlers,
  type MockProvider,
} from './mockProvider';

/** The mock also serves the OAuth token endpoint, at this path. */
export const TOKEN_PATH = '/token';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const JWT_BEARER_GRANT = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const FCM_ERROR_TYPE = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';

const requestSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.strictObject({
    message: v.strictObject({
      token: v.string(),
      data: v.pipe(
        v.record(v.string(), v.string()),
        v.check(
          data => Buffer.byteLength(JSON.stringify(data)) <= MAX_PAYLOAD_BYTES,
        ),
        v.strictObject(pushDataSchema.entries),
      ),
      android: v.strictObject({
        priority: v.literal('high'),
        ttl: v.pipe(v.string(), v.regex(/^\d+s$/)),
      }),
    }),
  }),
);

interface FcmError {
  code: number;
  status: string;
  errorCode?: string;
  message?: string;
}

const ERRORS = {
  unregistered: { code: 404, status: 'NOT_FOUND', errorCode: 'UNREGISTERED' },
  invalidToken: {
    code: 400,
    status: 'INVALID_ARGUMENT',
    errorCode: 'INVALID_ARGUMENT',
    message: 'The registration token is not a valid FCM registration token',
  },
  throttled: {
    code: 429,
    status: 'RESOURCE_EXHAUSTED',
    errorCode: 'QUOTA_EXCEEDED',
  },
  unavailable: { code: 503, status: 'UNAVAILABLE', errorCode: 'UNAVAILABLE' },
  expiredCredential: { code: 401, status: 'UNAUTHENTICATED' },
  invalidRequest: { code: 400, status: 'INVALID_ARGUMENT' },
  unknownRoute: { code: 404, status: 'NOT_FOUND' },
} satisfies Record<string, FcmError>;

function sendJson(response: ServerResponse, code: number, body: object): void {
  response.writeHead(code, { 'content-type': 'application/json' });
  response.end(JSON.stringify(body));
}

function sendError(response: ServerResponse, fcmError: FcmError): void {
  const { errorCode, ...error } = fcmError;
  if (error.code === 429 || error.code === 503) {
    response.setHeader('retry-after', MOCK_RETRY_AFTER_SECONDS);
  }
  const details = errorCode && [{ '@type': FCM_ERROR_TYPE, errorCode }];
  sendJson(response, error.code, { error: { ...error, details } });
}

export function startMockFcm(
  { tls, fcm }: MockCredentials,
  handlers: MockHandlers,
): Promise<MockProvider> {
  const publicKey = createPublicKey(fcm.privateKey);
  const validAuthorizations = new Set<string | undefined>();

  async function isValidGrant(request: IncomingMessage): Promise<boolean> {
    const form = new URLSearchParams(await text(request));
    const assertion = await jwtVerify(form.get('assertion') ?? '', publicKey, {
      algorithms: ['RS256'],
      issuer: fcm.clientEmail,
      audience: `https://${request.headers.host}${TOKEN_PATH}`,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    return (
      request.headers['content-type'] === 'application/x-www-form-urlencoded' &&
      form.get('grant_type') === JWT_BEARER_GRANT &&
      assertion?.payload.scope === MESSAGING_SCOPE
    );
  }

  async function issueAccessToken(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    if (!(await isValidGrant(request))) {
      return sendJson(response, 400, { error: 'invalid_grant' });
    }
    const accessToken = randomUUID();
    validAuthorizations.add(`Bearer ${accessToken}`);
    sendJson(response, 200, { access_token: accessToken, expires_in: 3599 });
  }

  async function receiveMessage(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const { headers, socket } = request;
    const body = await text(request);
    if (!validAuthorizations.has(headers.authorization)) {
      return sendError(response, ERRORS.expiredCredential);
    }
    if (
      headers['content-type'] !== 'application/json' ||
      !v.safeParse(requestSchema, body).success
    ) {
      return sendError(response, ERRORS.invalidRequest);
    }

    const { token: pushToken, data } = JSON.parse(body).message;
    const fault = handlers.selectFault?.(pushToken);
    if (fault === 'expiredCredential') {
      validAuthorizations.delete(headers.authorization);
    }

    if (fault === undefined) {
      const name = `projects/${fcm.projectId}/messages/${randomUUID()}`;
      sendJson(response, 200, { name });
      handlers.onPush({ pushToken, data, headers, body });
    } else if (fault === 'droppedConnection') {
      socket.destroy();
    } else if (fault !== 'stalledConnection') {
      sendError(response, ERRORS[fault]);
    }
  }

  const routes = new Map([
    [`POST ${TOKEN_PATH}`, issueAccessToken],
    [`POST /v1/projects/${fcm.projectId}/messages:send`, receiveMessage],
  ]);
  const server = createServer(tls, (request, response) => {
    const handleRequest = routes.get(`${request.method} ${request.url}`);
    if (handleRequest) {
      handleRequest(request, response).catch(() => response.destroy());
    } else {
      sendError(response, ERRORS.unknownRoute);
    }
  });
  return listenOnLoopback(server);
}
