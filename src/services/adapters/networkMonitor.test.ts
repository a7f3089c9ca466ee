import { setImmediate as flushPromises } from 'node:timers/promises';

/** Runs NetInfo's own JavaScript on a native module that behaves as on iOS. */
async function startMonitor() {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules } = require('react-native');
  NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  };

  const reportedStates = [];
  require('./networkMonitor')
    .createNetworkMonitor()
    .onConnectionChange(isConnected => reportedStates.push(isConnected));
  await flushPromises();

  function emitState(type, isConnected) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      type,
      isConnected,
    });
  }

  return { reportedStates, emitState };
}

beforeEach(() => {
  global.fetch = jest.fn(async () => ({ status: 204 }));
});

it('makes no reachability request', async () => {
  await startMonitor();

  expect(global.fetch).not.toHaveBeenCalled();
});

it('reports the current state, a disconnection and a reconnection', async () => {
  const { reportedStates, emitState } = await startMonitor();

  emitState('none', false);
  emitState('wifi', true);

  expect(reportedStates).toEqual([true, false, true]);
});

it.each([
  ['cellular', true],
  ['unknown', null],
])('ignores a change from wifi to %s', async (type, isConnected) => {
  const { reportedStates, emitState } = await startMonitor();

  emitState(type, isConnected);

  expect(reportedStates).toEqual([true]);
});
