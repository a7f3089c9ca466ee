import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { MockCredentials } from './mockCredentials';
import { TOKEN_PATH } from './mockFcm';

export interface MockEnvironment {
  /** The variables that make a server process use and trust the mocks. */
  variables: Record<string, string>;
  removeFiles(): void;
}

/** Writes the key files and the certificate to a temporary directory. */
export function createMockEnvironment(
  { tls, apns, fcm }: MockCredentials,
  urls: { apnsUrl: string; fcmUrl: string },
): MockEnvironment {
  const directory = mkdtempSync(join(tmpdir(), 'torenwacht-push-'));
  const writeFile = (name: string, content: string): string => {
    const path = join(directory, name);
    writeFileSync(path, content);
    return path;
  };
  const serviceAccount = JSON.stringify({
    type: 'service_account',
    project_id: fcm.projectId,
    client_email: fcm.clientEmail,
    private_key: fcm.privateKey,
    token_uri: `${urls.fcmUrl}${TOKEN_PATH}`,
  });
  return {
    variables: {
      APNS_KEY_FILE: writeFile('apnsKey.p8', apns.key),
      APNS_KEY_ID: apns.keyId,
      APNS_TEAM_ID: apns.teamId,
      APNS_TOPIC: apns.topic,
      APNS_URL: urls.apnsUrl,
      FCM_SERVICE_ACCOUNT_FILE: writeFile('account.json', serviceAccount),
      FCM_URL: urls.fcmUrl,
      NODE_EXTRA_CA_CERTS: writeFile('certificate.pem', tls.cert),
    },
    removeFiles: () => rmSync(directory, { recursive: true }),
  };
}
