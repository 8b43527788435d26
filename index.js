import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeDeviceServices } from './src/services/device/native/createNativeDeviceServices';

// Babel inlines TILIM_API_URL, and refuses to build a release bundle without it.
const apiUrl = process.env.TILIM_API_URL || 'http://127.0.0.1:3000';
const deviceServices = createNativeDeviceServices();

function Root() {
  return <App apiUrl={apiUrl} deviceServices={deviceServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
