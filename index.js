import 'react-native-url-polyfill/auto';
import {AppRegistry} from 'react-native';
import {defaultServerUrl, name as appName} from './app.json';
import {App} from './src/App';
import {registerHeadlessTask} from './src/platform/native/backgroundTasks';
import {createNativePlatform} from './src/platform/native/createNativePlatform';
import {createServices} from './src/services/createServices';

// The user interface and background wakes share one instance, so no upload is sent twice.
const services = createServices(createNativePlatform(defaultServerUrl));

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(signal => services.runBackgroundTask(signal));
