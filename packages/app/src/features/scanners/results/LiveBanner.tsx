import type { Scanner } from '../queries';

import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';

import { Banner, formatRecentTime, showErrorToast } from '../../../ui';
import { useStopLive } from '../queries';

interface LiveBannerProps {
  scanner: Scanner;
}

export function LiveBanner({ scanner }: LiveBannerProps) {
  const stopLive = useStopLive(scanner.id);
  if (!scanner.next_run_at) return null;
  return (
    <Banner
      tone="info"
      icon={faTowerBroadcast}
      message={`Live every ${scanner.live_interval_min} min. Next run: ${formatRecentTime(scanner.next_run_at)}`}
      action={{ label: 'Stop', onPress: () => stopLive.mutate(undefined, { onError: showErrorToast }) }}
    />
  );
}
