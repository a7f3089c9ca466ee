import { randomUUID } from 'node:crypto';
import type { subscriptionSchema } from '@torenwacht/common/subscription';
import type * as v from 'valibot';

export type SubscriptionBody = v.InferInput<typeof subscriptionSchema>;

/** Builds a body with only the required fields, which receives every push. */
export function buildSubscription(
  overrides: Partial<SubscriptionBody> = {},
): SubscriptionBody {
  return {
    installId: randomUUID(),
    pushToken: 'token',
    platform: 'ios',
    services: ['fire', 'ambulance', 'police'],
    places: null,
    tone: 'station',
    updatedAt: '2025-01-01T00:00:00.000Z',
    ...overrides,
  };
}
