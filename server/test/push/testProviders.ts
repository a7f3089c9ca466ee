import { createPrivateKey } from 'node:crypto';
import type { PushPlatform } from '@torenwacht/common/subscription';
import { startMockApns } from '../../../dev/push/mockApns';
import {
  generateMockCredentials,
  type MockCredentials,
} from '../../../dev/push/mockCredentials';
import { startMockFcm, TOKEN_PATH } from '../../../dev/push/mockFcm';
import type { AcceptedPush, MockFault } from '../../../dev/push/mockProvider';
import { systemClock, type Clock } from '../../src/clock';
import { createApnsSender } from '../../src/push/apns/apnsSender';
import { createFcmSender } from '../../src/push/fcm/fcmSender';
import type { PushSender } from '../../src/push/pushSender';
import { registerCleanup } from '../cleanup';

export interface TestProvider {
  platform: PushPlatform;
  url: string;
  credentials: MockCredentials;
  pushes: AcceptedPush[];
  /** A test replaces this to make the provider fail. */
  selectFault: (pushToken: string) => MockFault | undefined;
}

interface SenderOptions {
  clock?: Clock;
  timeoutMs?: number;
  trustedCertificates?: string[];
}

let sharedCredentials: Promise<MockCredentials> | undefined;

function getTestCredentials(): Promise<MockCredentials> {
  return (sharedCredentials ??= generateMockCredentials());
}

/** Starts the mock provider of `platform` for the current test. */
export async function startTestProvider(
  platform: PushPlatform,
): Promise<TestProvider> {
  const credentials = await getTestCredentials();
  const startMock = platform === 'ios' ? startMockApns : startMockFcm;
  const { url, close } = await startMock(credentials, {
    onPush: push => provider.pushes.push(push),
    selectFault: pushToken => provider.selectFault(pushToken),
  });
  registerCleanup(close);
  const provider: TestProvider = {
    platform,
    url,
    credentials,
    pushes: [],
    selectFault: () => undefined,
  };
  return provider;
}

export function failNextRequest(provider: TestProvider, fault: MockFault) {
  const faults = [fault];
  provider.selectFault = () => faults.shift();
}

/** Creates the production sender, connected to `provider`. */
export function createTestSender(
  { platform, url, credentials: { tls, apns, fcm } }: TestProvider,
  options: SenderOptions = {},
): PushSender {
  const sharedOptions = { url, trustedCertificates: [tls.cert], ...options };
  const serviceAccount = {
    ...fcm,
    privateKey: createPrivateKey(fcm.privateKey),
    tokenUrl: `${url}${TOKEN_PATH}`,
  };
  const sender =
    platform === 'ios'
      ? createApnsSender({
          topic: apns.topic,
          signingKey: apns,
          ...sharedOptions,
        })
      : createFcmSender({
          serviceAccount,
          clock: systemClock,
          ...sharedOptions,
        });
  registerCleanup(sender.close);
  return sender;
}
