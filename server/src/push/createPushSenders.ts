import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { systemClock } from '../clock';
import { getErrorMessage } from '../errorMessage';
import { createApnsSender } from './apns/apnsSender';
import type { ServiceAccount } from './fcm/accessTokenCache';
import { createFcmSender } from './fcm/fcmSender';
import type { PushConfig } from './pushConfig';
import type { PushSender, PushSenders } from './pushSender';

const APNS_URLS = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
};

const serviceAccountFileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    project_id: v.string(),
    client_email: v.string(),
    private_key: v.string(),
    token_uri: v.pipe(v.string(), v.url()),
  }),
);

function parseApnsKey(pem: string): string {
  if (createPrivateKey(pem).asymmetricKeyDetails?.namedCurve !== 'prime256v1') {
    throw new Error('the key is not a P-256 key');
  }
  return pem;
}

function parseServiceAccount(json: string): ServiceAccount {
  // The default messages would quote the file, which holds a private key.
  const file = v.parse(serviceAccountFileSchema, json, {
    message:
      'expected JSON with project_id, client_email, private_key and token_uri',
  });
  return {
    projectId: file.project_id,
    clientEmail: file.client_email,
    privateKey: createPrivateKey(file.private_key),
    tokenUrl: file.token_uri,
  };
}

function readKeyFile<Key>(
  variableName: keyof PushConfig,
  path: string,
  parseKey: (text: string) => Key,
): Key {
  try {
    return parseKey(readFileSync(path, 'utf8').trim());
  } catch (error) {
    throw new Error(
      `${variableName} must be the path of the provider's key file, received "${path}": ${getErrorMessage(error)}`,
    );
  }
}

function createIosSender(config: PushConfig): PushSender | undefined {
  const {
    APNS_KEY_FILE: path,
    APNS_KEY_ID: keyId,
    APNS_TEAM_ID: teamId,
  } = config;
  if (!path && !keyId && !teamId) {
    return undefined;
  }
  if (!path || !keyId || !teamId) {
    throw new Error(
      `APNS_KEY_FILE, APNS_KEY_ID and APNS_TEAM_ID must be set together, received ${path}, ${keyId} and ${teamId}`,
    );
  }
  const key = readKeyFile('APNS_KEY_FILE', path, parseApnsKey);
  return createApnsSender({
    url: config.APNS_URL ?? APNS_URLS[config.APNS_ENVIRONMENT],
    topic: config.APNS_TOPIC,
    signingKey: { key, keyId, teamId },
  });
}

function createAndroidSender(config: PushConfig): PushSender | undefined {
  if (!config.FCM_SERVICE_ACCOUNT_FILE) {
    return undefined;
  }
  return createFcmSender({
    url: config.FCM_URL,
    serviceAccount: readKeyFile(
      'FCM_SERVICE_ACCOUNT_FILE',
      config.FCM_SERVICE_ACCOUNT_FILE,
      parseServiceAccount,
    ),
    clock: systemClock,
  });
}

/** Reads the key files. A sender connects only when it first sends. */
export function createPushSenders(config: PushConfig): PushSenders {
  return { ios: createIosSender(config), android: createAndroidSender(config) };
}

export async function closePushSenders(senders: PushSenders): Promise<void> {
  await Promise.all([senders.ios?.close(), senders.android?.close()]);
}
