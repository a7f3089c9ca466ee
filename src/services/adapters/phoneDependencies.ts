import { getVersion } from 'react-native-device-info';
import { createHttpClient } from '../../config/httpClient';
import TorenwachtPlatform from '../../specs/NativeTorenwachtPlatform';
import { createServerAdProvider } from '../adProvider';
import { createApiClient } from '../apiClient';
import type { AppDependencies } from '../dependencies';
import { createMapView } from './createMapView';
import GradientView from './GradientView';
import { haptics } from './haptics';
import { linkOpener } from './linkOpener';
import { createNetworkMonitor } from './networkMonitor';
import { getNotificationSettings } from './notificationSettings';
import { createPushGateway } from './push/pushGateway';
import type { PushOpenQueue } from './push/pushOpenQueue';
import { reviewPrompt } from './reviewPrompt';
import { shareSheet } from './shareSheet';
import { createTonePlayer } from './tonePlayer';

export function createPhoneDependencies(
  pushOpenQueue: PushOpenQueue,
): AppDependencies {
  const httpClient = createHttpClient(TorenwachtPlatform.getApiUrl());
  const mapboxToken = TorenwachtPlatform.getMapboxToken();

  return {
    apiClient: createApiClient(httpClient),
    adProvider: createServerAdProvider(httpClient),
    pushGateway: createPushGateway(pushOpenQueue),
    notificationSettings: getNotificationSettings(),
    haptics,
    shareSheet,
    tonePlayer: createTonePlayer(),
    reviewPrompt,
    linkOpener,
    networkMonitor: createNetworkMonitor(),
    appVersion: getVersion(),
    createInstallId: () => TorenwachtPlatform.createUuid(),
    GradientView,
    MapView: mapboxToken === '' ? null : createMapView(mapboxToken),
  };
}
