/// <reference types="vite/types/importMeta.d.ts" />
// Must stay first: it runs before any module that imports the chart library.
import './reactNativeVersion';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createPreviewDeviceServices } from './fakes/preview/createPreviewDeviceServices';
import { applyBrowserFontScale } from './fontScale';

const apiUrl: string = import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:3000';
const deviceServices = createPreviewDeviceServices();

function PreviewApp(): ReactElement {
  return <App deviceServices={deviceServices} apiUrl={apiUrl} />;
}

applyBrowserFontScale(document.body);
AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
