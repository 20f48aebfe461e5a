import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useAtomValue } from 'jotai';

import { hasNetworkAtom, useIsOnline } from '../../state/connection';
import { Banner } from './Banner';

export function OfflineBanner() {
  const isOnline = useIsOnline();
  const hasNetwork = useAtomValue(hasNetworkAtom);
  if (isOnline) return null;
  const reason = hasNetwork ? 'Niyam is not responding.' : 'Check your connection.';
  return <Banner icon={faWifi} message={`You are offline. ${reason}`} />;
}
