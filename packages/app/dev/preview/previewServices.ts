import type { KeyValueStore, Services } from '../../src/services/Services';

import { createServerPlanService } from '../../src/native/planService';
import { createTransport } from '../../src/native/transport';
import { showToast } from '../../src/ui';
import { createFakePushService } from '../fakes/fakePushService';
import { createFakeServices } from '../fakes/fakeServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { IframeWebView } from './IframeWebView';

/** The fakes, with the real server and with browser stand-ins for what a person needs to see or keep. */
export function createPreviewServices(): Services {
  const fakes = createFakeServices();
  const updateNetwork = () => fakes.network.setConnected(navigator.onLine);
  window.addEventListener('online', updateNetwork);
  window.addEventListener('offline', updateNetwork);
  updateNetwork();

  return {
    ...fakes,
    transport: createTransport(import.meta.env.API_URL),
    secureStore: createBrowserStore('secureStore:'),
    storage: createBrowserStore('storage:'),
    push: createFakePushService(({ title }, open) => showToast(title, 'info', open)),
    crashReporter: { reportError: (error) => console.error(error) },
    createPlanService: (sendRequest) => createServerPlanService(import.meta.env.API_URL, sendRequest),
    shareText: async (text) => showToast(`Shared: ${text}`),
    WebView: IframeWebView,
    DateTimePicker: BrowserDateTimePicker,
  };
}

/** Survives a page reload, which stands in for a cold start. */
function createBrowserStore(keyPrefix: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
    async clear() {
      const keys = Object.keys(localStorage).filter((key) => key.startsWith(keyPrefix));
      keys.forEach((key) => localStorage.removeItem(key));
    },
  };
}
