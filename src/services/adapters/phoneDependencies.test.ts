import { installFakePhone } from '../../../dev/phone/installFakePhone';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.2.3' }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-in-app-review', () => ({
  isAvailable: jest.fn(),
  RequestInAppReview: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-sound', () => ({}));

function createDependencies(mapboxToken = '') {
  installFakePhone('iOS').platformModule.mapboxToken = mapboxToken;
  const openQueue = require('./push/pushOpenQueue').createPushOpenQueue();
  return require('./phoneDependencies').createPhoneDependencies(openQueue);
}

it('has no map in a build without a Mapbox token', () => {
  expect(createDependencies('').MapView).toBeNull();
});

it('has a map in a build with a Mapbox token', () => {
  expect(createDependencies('pk.test').MapView).toBeInstanceOf(Function);
});

it('reports the installed version', () => {
  expect(createDependencies().appVersion).toBe('1.2.3');
});

it.each([
  ['heavy', 'impactHeavy'],
  ['light', 'impactLight'],
  ['selection', 'selection'],
])('maps the %s haptic to %s', (type, expected) => {
  createDependencies().haptics.triggerFeedback(type);

  expect(require('react-native-haptic-feedback').trigger).toHaveBeenCalledWith(
    expected,
  );
});

it('shares text without treating a cancellation as a failure', async () => {
  await createDependencies().shareSheet.shareText('Buitenbrand');

  expect(require('react-native-share').open).toHaveBeenCalledWith({
    message: 'Buitenbrand',
    failOnCancel: false,
  });
});

it.each([
  [true, 1],
  [false, 0],
])(
  'with review availability %s, requests %d reviews',
  async (isAvailable, expectedCount) => {
    const { reviewPrompt } = createDependencies();
    const inAppReview = require('react-native-in-app-review');
    inAppReview.isAvailable.mockReturnValue(isAvailable);

    await reviewPrompt.requestReview();

    expect(inAppReview.RequestInAppReview).toHaveBeenCalledTimes(expectedCount);
  },
);
