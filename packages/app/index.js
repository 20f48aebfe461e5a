import { createElement, useEffect } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { BUILD_SETTINGS } from './buildSettings';
import { createHeadlessSession } from './src/api/headlessSession';
import { App } from './src/App';
import { createNativeServices } from './src/native/nativeServices';

const services = createNativeServices(BUILD_SETTINGS);
const headlessSession = createHeadlessSession(services);

function Root() {
  useEffect(() => headlessSession.suspend(), []);
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
