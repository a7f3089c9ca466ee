import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { generate } from 'selfsigned';

export const MOCK_HOST = '127.0.0.1';

const IP_ADDRESS_NAME_TYPE = 7;

/** Keys and certificates are PEM text. */
export interface MockCredentials {
  tls: { key: string; cert: string };
  apns: { key: string; keyId: string; teamId: string; topic: string };
  fcm: { privateKey: string; projectId: string; clientEmail: string };
}

function exportPrivateKey(keyPair: { privateKey: KeyObject }): string {
  return keyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

export async function generateMockCredentials(): Promise<MockCredentials> {
  const tls = await generate([{ name: 'commonName', value: MOCK_HOST }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      {
        name: 'subjectAltName',
        altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: MOCK_HOST }],
      },
    ],
  });
  return {
    tls: { key: tls.private, cert: tls.cert },
    apns: {
      key: exportPrivateKey(generateKeyPairSync('ec', { namedCurve: 'P-256' })),
      keyId: 'MOCKKEY001',
      teamId: 'MOCKTEAM01',
      topic: 'nl.torenwacht.app',
    },
    fcm: {
      privateKey: exportPrivateKey(
        generateKeyPairSync('rsa', { modulusLength: 2048 }),
      ),
      projectId: 'torenwacht-mock',
      clientEmail: 'sender@torenwacht-mock.invalid',
    },
  };
}
