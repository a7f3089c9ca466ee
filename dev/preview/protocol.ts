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
