import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { FakePushGateway } from '../../dev/FakePushGateway';
import { FakeNetworkMonitor } from '../../dev/fakes/FakeNetworkMonitor';
import { FakeServer } from '../../dev/fakes/FakeServer';
import { createHttpClient } from '../../src/config/httpClient';
import { createServerAdProvider } from '../../src/services/adProvider';
import { createApiClient } from '../../src/services/apiClient';
import type { AppDependencies } from '../../src/services/dependencies';
import type {
  GradientViewProps,
  MapViewProps,
} from '../../src/services/nativeViews';

function FakeMapView(props: MapViewProps) {
  return <View testID="map" {...props} />;
}

function createFakes() {
  const server = new FakeServer();
  const httpClient = createHttpClient('https://api.invalid');
  httpClient.defaults.adapter = server.adapter;
  return {
    server,
    apiClient: createApiClient(httpClient),
    adProvider: createServerAdProvider(httpClient),
    pushGateway: new FakePushGateway(),
    networkMonitor: new FakeNetworkMonitor(),
    notificationSettings: {
      getAlarmAudibility: jest.fn().mockResolvedValue('bypassesDoNotDisturb'),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
      openToneSettings: jest.fn().mockResolvedValue(undefined),
    },
    haptics: { triggerFeedback: jest.fn() },
    shareSheet: { shareText: jest.fn().mockResolvedValue(undefined) },
    tonePlayer: {
      playTone: jest.fn().mockResolvedValue(undefined),
      stopTone: jest.fn(),
    },
    reviewPrompt: { requestReview: jest.fn().mockResolvedValue(undefined) },
    linkOpener: { openUrl: jest.fn().mockResolvedValue(undefined) },
    appVersion: '1.2.3',
    createInstallId: randomUUID,
    GradientView: jest.fn((props: GradientViewProps) => (
      <View testID="gradient" {...props} />
    )),
    MapView: FakeMapView as AppDependencies['MapView'],
  };
}

/** The server and the phone around the app; new for each test. */
export let fakes: ReturnType<typeof createFakes>;

export function resetFakes() {
  fakes = createFakes();
}

export function countRequests(route: string) {
  return fakes.server.listRequests(route).length;
}

export function listHaptics() {
  return fakes.haptics.triggerFeedback.mock.calls.flat();
}
