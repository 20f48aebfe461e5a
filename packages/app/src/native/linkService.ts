import type { LinkService } from '../services/Services';

import { Linking } from 'react-native';

export function createLinkService(): LinkService {
  let hasReadInitialUrl = false;
  return {
    subscribe(listener) {
      if (!hasReadInitialUrl) void Linking.getInitialURL().then((url) => url && listener(url));
      hasReadInitialUrl = true;
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
