import { Notification, Provider, type ProviderToken } from '@parse/node-apn';
import { SECOND_MS } from '@torenwacht/common/time';
import { splitIntoChunks } from '../../splitIntoChunks';
import type { PushNotification, PushSender, SendResult } from '../pushSender';
import { createRequestPacer } from '../requestPacer';
import { classifyApnsFailure, isConnectionFailure } from './apnsErrors';
import { buildApnsPayload } from './apnsPayload';

const HTTPS_PORT = 443;
const REQUESTS_PER_ITERATION = 50;
/** No request waits for another's response, so this also bounds a call. */
const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
/**
 * APNs allows one stream on a new connection, where Node would open 100.
 * node-apn passes its options on to `http2.connect`.
 */
const HTTP2_OPTIONS = { peerMaxConcurrentStreams: 1 };

export interface ApnsSenderOptions {
  url: string;
  /** The app's bundle id. */
  topic: string;
  signingKey: ProviderToken;
  /** PEM certificates that replace the default certificate authorities. */
  trustedCertificates?: string[];
  timeoutMs?: number;
}

function createProvider(options: ApnsSenderOptions): Provider {
  const url = new URL(options.url);
  const port = Number(url.port || HTTPS_PORT);
  return new Provider({
    token: options.signingKey,
    address: url.hostname,
    port,
    // Broadcast channels are unused; this leaves `url` as the only address.
    manageChannelsAddress: url.hostname,
    manageChannelsPort: port,
    ca: options.trustedCertificates,
    requestTimeout: options.timeoutMs ?? REQUEST_TIMEOUT_MS,
    // node-apn would repeat a request at once; the job queue backs off instead.
    connectionRetryLimit: 0,
    ...HTTP2_OPTIONS,
  });
}

export function buildApnsRequest(
  { data, expiresAt }: PushNotification,
  topic: string,
): Notification {
  return new Notification({
    topic,
    pushType: 'alert',
    priority: 10,
    collapseId: data.notificationId,
    expiry: Math.floor(expiresAt.getTime() / SECOND_MS),
    rawPayload: buildApnsPayload(data),
  });
}

export function createApnsSender(options: ApnsSenderOptions): PushSender {
  const waitForIteration = createRequestPacer();
  let currentProvider = createProvider(options);

  /** node-apn keeps using a connection that is open but no longer responds. */
  function replaceProvider(failedProvider: Provider): void {
    if (failedProvider === currentProvider) {
      currentProvider = createProvider(options);
      failedProvider.shutdown();
    }
  }

  async function sendChunk(
    request: Notification,
    pushTokens: string[],
  ): Promise<SendResult[]> {
    await waitForIteration();
    const provider = currentProvider;
    const { failed } = await provider.send(request, pushTokens);
    if (failed.some(isConnectionFailure)) {
      replaceProvider(provider);
    }
    const failuresByToken = new Map(
      failed.map(failure => [failure.device, classifyApnsFailure(failure)]),
    );
    return pushTokens.map(
      pushToken => failuresByToken.get(pushToken) ?? { status: 'accepted' },
    );
  }

  return {
    async sendNotification(notification, pushTokens) {
      const request = buildApnsRequest(notification, options.topic);
      const chunks = splitIntoChunks(pushTokens, REQUESTS_PER_ITERATION);
      const results = chunks.map(chunk => sendChunk(request, chunk));
      return (await Promise.all(results)).flat();
    },
    close: () => new Promise(resolve => currentProvider.shutdown(resolve)),
  };
}
