import type { PushPermission } from '../../src/services/pushGateway';

export const API_MODES = ['normal', 'delayed', 'failing'] as const;

export type ApiMode = (typeof API_MODES)[number];

export interface Dataset {
  /** Changes whenever the preview is served from another database. */
  id: string;
  /** Null for sample traffic. */
  replayFileName: string | null;
}

/** The response of GET /panel/state. */
export interface PanelState {
  dataset: Dataset;
  apiMode: ApiMode;
}

/** The BroadcastChannel on which the app's stand-ins describe their calls. */
export const DEVICE_CALL_CHANNEL = 'preview.deviceCalls';

export const PERMISSION_STORAGE_KEY = 'preview.permission';

export function readPermission(): PushPermission {
  const value = localStorage.getItem(PERMISSION_STORAGE_KEY);
  return value === 'granted' || value === 'denied' ? value : 'undetermined';
}
