import { installReferenceSchema } from '@torenwacht/common/subscription';
import * as v from 'valibot';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { PushPermission } from '../services/pushGateway';
import { createPersistOptions, epochMsSchema } from './persistence';

export type RegistrationStatus =
  'off' | 'pending' | 'active' | 'failed' | 'unavailable';

interface SubscriptionState {
  installId: string | null;
  pushToken: string | null;
  /** The `updatedAt` of the last PUT, in epoch milliseconds. */
  updatedAtMs: number;
  /** The JSON of the record that the server confirmed; null if it has none. */
  syncedRecord: string | null;
  /** True from the start of a request until the server confirms it. */
  isSyncPending: boolean;
  /** Null until the system has answered. */
  permission: PushPermission | null;
  registrationStatus: RegistrationStatus;
}

export const useSubscriptionStore = create<SubscriptionState>()(
  persist(
    (): SubscriptionState => ({
      installId: null,
      pushToken: null,
      updatedAtMs: 0,
      syncedRecord: null,
      isSyncPending: false,
      permission: null,
      registrationStatus: 'pending',
    }),
    createPersistOptions<SubscriptionState>('subscription', {
      installId: installReferenceSchema.entries.installId,
      pushToken: v.string(),
      updatedAtMs: epochMsSchema,
      syncedRecord: v.string(),
      isSyncPending: v.boolean(),
    }),
  ),
);
