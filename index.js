import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { displayPush } from './src/services/adapters/push/displayPush';
import { createPushOpenQueue } from './src/services/adapters/push/pushOpenQueue';

const pushOpenQueue = createPushOpenQueue();
pushOpenQueue.registerBackgroundHandler();

// DisplayPushService.kt starts this task, also when the app is closed.
AppRegistry.registerHeadlessTask('DisplayPush', () => displayPush);

AppRegistry.registerComponent(appName, () => {
  // Required here, so that an alarm does not wait for the screens to load.
  const App = require('./App').default;
  const {
    createPhoneDependencies,
  } = require('./src/services/adapters/phoneDependencies');

  const dependencies = createPhoneDependencies(pushOpenQueue);
  return function PhoneApp() {
    return <App dependencies={dependencies} />;
  };
});
