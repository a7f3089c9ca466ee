import type { ComponentType } from 'react';
import type { AdProvider } from './adProvider';
import type { ApiClient } from './apiClient';
import type {
  Haptics,
  LinkOpener,
  NetworkMonitor,
  ReviewPrompt,
  ShareSheet,
  TonePlayer,
} from './deviceCapabilities';
import type { GradientViewProps, MapViewProps } from './nativeViews';
import type { NotificationSettings } from './notificationSettings';
import type { PushGateway } from './pushGateway';

/** Everything outside the app's own code. The entry point passes it to App. */
export interface AppDependencies {
  apiClient: ApiClient;
  adProvider: AdProvider;
  pushGateway: PushGateway;
  notificationSettings: NotificationSettings;
  haptics: Haptics;
  shareSheet: ShareSheet;
  tonePlayer: TonePlayer;
  reviewPrompt: ReviewPrompt;
  linkOpener: LinkOpener;
  networkMonitor: NetworkMonitor;
  appVersion: string;
  /** Returns a random UUID from a secure source. */
  createInstallId: () => string;
  GradientView: ComponentType<GradientViewProps>;
  /** Null in a build without a Mapbox token. */
  MapView: ComponentType<MapViewProps> | null;
}
