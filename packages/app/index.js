import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { BUILD_SETTINGS } from './buildSettings';
import { App } from './src/App';
import { createNativeServices } from './src/native/nativeServices';

const services = createNativeServices(BUILD_SETTINGS);

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
