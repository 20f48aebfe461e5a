import type { Schemas } from '../../api';
import type { ColorName } from '../../ui';

import { useIsOnline, useIsSocketConnected } from '../../state/connection';
import { Badge, formatRecentTime, Text } from '../../ui';

const BADGE_BY_STATE = {
  live: { label: 'Live', color: 'accent' },
  connecting: { label: 'Connecting', color: 'text' },
  closed: { label: 'Market closed', color: 'text' },
  stale: { label: 'Delayed', color: 'warning' },
  offline: { label: 'Offline', color: 'warning' },
} satisfies Record<string, { label: string; color: ColorName }>;

interface QuoteStatusProps {
  quote: Schemas['Quote'];
}

/** Says whether a price is live and, if it is not, why and how old it is. */
export function QuoteStatus({ quote }: QuoteStatusProps) {
  const isOnline = useIsOnline();
  const isSocketConnected = useIsSocketConnected();
  const onlineState = quote.state === 'live' && !isSocketConnected ? 'connecting' : quote.state;
  const state = isOnline ? onlineState : 'offline';
  return (
    <>
      <Badge {...BADGE_BY_STATE[state]} />
      {state !== 'live' && <Text variant="caption">{`As of ${formatRecentTime(quote.timestamp)}`}</Text>}
    </>
  );
}
