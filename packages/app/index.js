import { createElement, useEffect, useState } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { BUILD_SETTINGS } from './buildSettings';
import { createHeadlessSession } from './src/api/headlessSession';
import { App } from './src/App';
import { createLinkService } from './src/native/linkService';
import { createNativeServices } from './src/native/nativeServices';

const services = createNativeServices(BUILD_SETTINGS);
const headlessSession = createHeadlessSession(services);

function Root() {
  // On Android the process outlives its activity, and each new activity mounts Root with its own initial URL.
  const [rootServices] = useState(() => ({ ...services, links: createLinkService() }));
  useEffect(() => headlessSession.suspend(), []);
  return createElement(App, { services: rootServices });
}

AppRegistry.registerComponent(appName, () => Root);
