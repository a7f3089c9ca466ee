import { AppRegistry } from 'react-native';
import App from '../../../App';
import { name as appName } from '../../../app.json';
import { getElement } from '../getElement';
import { createPreviewDependencies } from './previewDependencies';
import { startStatusBarClock } from './systemUi';

const dependencies = createPreviewDependencies();

function PreviewApp(): React.JSX.Element {
  return <App dependencies={dependencies} />;
}

startStatusBarClock();
AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, { rootTag: getElement('#root') });
