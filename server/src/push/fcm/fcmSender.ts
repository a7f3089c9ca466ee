import { setMaxListeners } from 'node:events';
import { createSecureContext } from 'node:tls';
import { MINUTE_MS, SECOND_MS } from '@torenwacht/common/time';
import pMap from 'p-map';
import { Agent } from 'undici';
import type { Clock } from '../../clock';
import {
  SEND_TIMEOUT_MS,
  type PushSender,
  type SendResult,
} from '../pushSender';
import { createRequestPacer } from '../requestPacer';
import {
  createAccessTokenCache,
  type ServiceAccount,
} from './accessTokenCache';
import { classifyFcmResponse, classifyRequestError } from './fcmErrors';
import { buildFcmMessage, type FcmMessage } from './fcmMessage';

/** Per call. FCM takes one token a request, and HTTP/1.1 one request a socket. */
const REQUEST_CONCURRENCY = 50;
const CONNECT_TIMEOUT_MS = 4 * SECOND_MS;
/** undici does not abort a request while its socket is connecting. */
const ABORT_TIMEOUT_MS = SEND_TIMEOUT_MS - CONNECT_TIMEOUT_MS;

export interface FcmSenderOptions {
  url: string;
  serviceAccount: ServiceAccount;
  clock: Clock;
  /** PEM certificates that replace the default certificate authorities. */
  trustedCertificates?: string[];
  timeoutMs?: number;
}

export function createFcmSender(options: FcmSenderOptions): PushSender {
  const { serviceAccount, clock, timeoutMs = ABORT_TIMEOUT_MS } = options;
  const { origin } = new URL(options.url);
  const path = `/v1/projects/${serviceAccount.projectId}/messages:send`;
  const agent = new Agent({
    connect: {
      // Shared, because Node would otherwise build one for every socket.
      secureContext: createSecureContext({ ca: options.trustedCertificates }),
      timeout: CONNECT_TIMEOUT_MS,
    },
    keepAliveTimeout: MINUTE_MS,
  });
  const tokenCache = createAccessTokenCache(serviceAccount, agent, clock);
  const waitForIteration = createRequestPacer();

  async function postMessage(
    message: FcmMessage & { token: string },
    accessToken: string,
    signal: AbortSignal,
  ): Promise<SendResult> {
    await waitForIteration();
    signal.throwIfAborted();
    const response = await agent.request({
      origin,
      path,
      signal,
      method: 'POST',
      headers: {
        authorization: `Bearer ${accessToken}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ message }),
    });
    const { statusCode, headers } = response;
    const body = await response.body.text();
    if (statusCode === 200) {
      return { status: 'accepted' };
    }
    if (statusCode === 401) {
      tokenCache.invalidateAccessToken(accessToken);
    }
    const retryAfter = headers['retry-after']?.toString();
    return classifyFcmResponse(
      { statusCode, retryAfter, body },
      clock.getCurrentDate(),
    );
  }

  async function postMessages(
    message: FcmMessage,
    pushTokens: string[],
  ): Promise<SendResult[]> {
    const signal = AbortSignal.timeout(timeoutMs);
    setMaxListeners(Infinity, signal);
    const accessToken = await tokenCache.getAccessToken(signal);
    return pMap(
      pushTokens,
      token =>
        postMessage({ ...message, token }, accessToken, signal).catch(
          classifyRequestError,
        ),
      { concurrency: REQUEST_CONCURRENCY },
    );
  }

  return {
    sendNotification(notification, pushTokens) {
      const message = buildFcmMessage(notification, clock.getCurrentDate());
      return postMessages(message, pushTokens).catch((error: Error) =>
        pushTokens.map(() => classifyRequestError(error)),
      );
    },
    close: () => agent.close(),
  };
}
