import type { KeyObject } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@torenwacht/common/time';
import { SignJWT } from 'jose';
import { request, type Dispatcher } from 'undici';
import * as v from 'valibot';
import type { Clock } from '../../clock';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const JWT_BEARER_GRANT = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const RENEWAL_MARGIN_MS = 5 * MINUTE_MS;

const tokenResponseSchema = v.object({
  access_token: v.string(),
  expires_in: v.number(),
});

export interface ServiceAccount {
  projectId: string;
  clientEmail: string;
  privateKey: KeyObject;
  tokenUrl: string;
}

export interface AccessTokenCache {
  getAccessToken(signal: AbortSignal): Promise<string>;
  /** Has no effect when `accessToken` was already replaced. */
  invalidateAccessToken(accessToken: string): void;
}

/** The token endpoint refused the service account. */
export class CredentialError extends Error {}

function signAssertion(account: ServiceAccount, now: Date): Promise<string> {
  return new SignJWT({ scope: MESSAGING_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.clientEmail)
    .setAudience(account.tokenUrl)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + HOUR_MS))
    .sign(account.privateKey);
}

/** Concurrent callers share one request to the token endpoint. */
export function createAccessTokenCache(
  account: ServiceAccount,
  dispatcher: Dispatcher,
  clock: Clock,
): AccessTokenCache {
  let cached: { accessToken: string; renewAtMs: number } | null = null;
  let pendingRenewal: Promise<string> | null = null;

  async function renewAccessToken(signal: AbortSignal): Promise<string> {
    const now = clock.getCurrentDate();
    const { statusCode, body } = await request(account.tokenUrl, {
      dispatcher,
      signal,
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({
        grant_type: JWT_BEARER_GRANT,
        assertion: await signAssertion(account, now),
      }).toString(),
    });
    if (statusCode !== 200) {
      const message = `token_uri responded with ${statusCode}: ${await body.text()}`;
      const isTemporary = statusCode === 429 || statusCode >= 500;
      throw isTemporary ? new Error(message) : new CredentialError(message);
    }
    const token = v.parse(tokenResponseSchema, await body.json());
    const expiresAtMs = now.getTime() + token.expires_in * SECOND_MS;
    cached = {
      accessToken: token.access_token,
      renewAtMs: expiresAtMs - RENEWAL_MARGIN_MS,
    };
    return cached.accessToken;
  }

  return {
    async getAccessToken(signal) {
      if (cached && clock.getCurrentDate().getTime() < cached.renewAtMs) {
        return cached.accessToken;
      }
      pendingRenewal ??= renewAccessToken(signal).finally(() => {
        pendingRenewal = null;
      });
      return pendingRenewal;
    },
    invalidateAccessToken(accessToken) {
      if (cached?.accessToken === accessToken) {
        cached = null;
      }
    },
  };
}
