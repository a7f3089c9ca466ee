import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own Jest set-up, with a viewport that holds 32 cells.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 3200 });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
  };
});

// An endless animation would compute 60 frames for each second of fake time.
jest.mock('../../src/hooks/useLoopProgress', () => ({
  useLoopProgress: () => require('react-native-reanimated').useSharedValue(0),
}));

// Hermes has no Intl.PluralRules.
Reflect.deleteProperty(Intl, 'PluralRules');

setUpTests();
