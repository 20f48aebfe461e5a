import type { NetworkService } from '../services/Services';

import NetInfo from '@react-native-community/netinfo';

export function createNetworkService(): NetworkService {
  // By default NetInfo polls a third-party address. The app's own requests show whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
