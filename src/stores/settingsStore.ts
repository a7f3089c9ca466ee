import { SERVICES } from '@torenwacht/common/incident';
import { alertOptionsSchema } from '@torenwacht/common/subscription';
import { TONES } from '@torenwacht/common/tones';
import * as v from 'valibot';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistOptions } from './persistence';

export const REFRESH_INTERVALS_SEC = [30, 60, 120, 180, 240, 300] as const;

const settingsSchema = v.object({
  notifyEnabled: v.boolean(),
  serviceNotify: v.object(v.entriesFromList(SERVICES, v.boolean())),
  favoritesOnly: v.boolean(),
  tone: v.picklist(TONES),
  refreshSec: v.picklist(REFRESH_INTERVALS_SEC),
  listFilter: v.array(v.picklist(SERVICES)),
  onboardingDone: v.boolean(),
  ...alertOptionsSchema.entries,
});

export type Settings = v.InferOutput<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = {
  notifyEnabled: true,
  serviceNotify: { fire: true, ambulance: true, police: true },
  favoritesOnly: false,
  tone: 'station',
  refreshSec: 30,
  listFilter: [...SERVICES],
  onboardingDone: false,
  ...v.parse(alertOptionsSchema, {}),
};

export const useSettingsStore = create<Settings>()(
  persist(
    () => DEFAULT_SETTINGS,
    createPersistOptions<Settings>('settings', settingsSchema.entries),
  ),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
