import type { Services } from '../services/Services';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Share } from 'react-native';

import { createCrashReporter } from './crashReporter';
import { keychainStore } from './keychainStore';
import { createLinkService } from './linkService';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeWebView } from './NativeWebView';
import { createNetworkService } from './networkService';
import { createServerPlanService } from './planService';
import { createPushService } from './pushService';
import { createTransport } from './transport';

/** Written by scripts/writeBuildSettings.mts. */
interface BuildSettings {
  apiUrl: string;
  sentryDsn: string | null;
}

export function createNativeServices({ apiUrl, sentryDsn }: BuildSettings): Services {
  const storage = createAsyncStorage('niyam');
  return {
    crashReporter: createCrashReporter(sentryDsn),
    transport: createTransport(apiUrl),
    secureStore: keychainStore,
    storage,
    network: createNetworkService(),
    links: createLinkService(),
    push: createPushService(storage),
    createPlanService: (sendRequest) => createServerPlanService(apiUrl, sendRequest),
    shareText: async (message) => void (await Share.share({ message })),
    WebView: NativeWebView,
    DateTimePicker: NativeDateTimePicker,
  };
}
