import { version } from '../../../package.json';
import { createHttpClient } from '../../../src/config/httpClient';
import { createNetworkMonitor } from '../../../src/services/adapters/networkMonitor';
import { createServerAdProvider } from '../../../src/services/adProvider';
import { createApiClient } from '../../../src/services/apiClient';
import type { AppDependencies } from '../../../src/services/dependencies';
import { audibilitySetting } from '../systemSettings';
import { createAudioTonePlayer } from './audioTonePlayer';
import CssGradientView from './CssGradientView';
import { PreviewPushGateway } from './PreviewPushGateway';
import { reportDeviceCall } from './reportDeviceCall';

export function createPreviewDependencies(): AppDependencies {
  const httpClient = createHttpClient('/api');
  return {
    apiClient: createApiClient(httpClient),
    adProvider: createServerAdProvider(httpClient),
    pushGateway: new PreviewPushGateway(),
    notificationSettings: {
      getAlarmAudibility: async () => audibilitySetting.readValue(),
      openAppSettings: async () => reportDeviceCall('System settings: app'),
      openToneSettings: async tone =>
        reportDeviceCall(`System settings: tone ${tone}`),
    },
    haptics: { triggerFeedback: type => reportDeviceCall(`Haptic: ${type}`) },
    shareSheet: { shareText: async text => reportDeviceCall(`Share: ${text}`) },
    tonePlayer: createAudioTonePlayer(),
    reviewPrompt: {
      requestReview: async () => reportDeviceCall('Review prompt'),
    },
    linkOpener: { openUrl: async url => reportDeviceCall(`Open URL: ${url}`) },
    networkMonitor: createNetworkMonitor(),
    appVersion: version,
    createInstallId: () => crypto.randomUUID(),
    GradientView: CssGradientView,
    MapView: null,
  };
}
