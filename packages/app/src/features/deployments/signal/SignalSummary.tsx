import type { Signal } from '../queries';

import dayjs from 'dayjs';

import { useLiveQuote } from '../../../api';
import { TYPE_APPEARANCES } from '../../../editors/deployments/labels';
import { SIDE_APPEARANCES } from '../../../editors/rules';
import { formatQuantity } from '../../../editors/trading/labels';
import { Badge, Column, formatPercent, formatPrice, formatRecentTime, Row, SignedText, Text } from '../../../ui';
import { formatAge, SIGNAL_STATUS_APPEARANCES } from '../formatting';
import { useCurrentTimestamp } from './useCurrentTimestamp';

interface SignalSummaryProps {
  signal: Signal;
}

export function SignalSummary({ signal }: SignalSummaryProps) {
  const { segment } = signal.instrument;
  const side = SIDE_APPEARANCES[signal.side];
  return (
    <Column isPadded>
      <Row justify="space-between" isWrapping>
        <Text variant="title" color={side.color}>{`${side.label} ${formatQuantity(signal.quantity, segment)}`}</Text>
        <Row gap="xs">
          {signal.is_paper && <Badge {...TYPE_APPEARANCES.paper} />}
          {signal.kind === 'exit' && <Badge label={signal.reason_label} color="textStrong" />}
          <Badge {...SIGNAL_STATUS_APPEARANCES[signal.status]} />
        </Row>
      </Row>
      <Row justify="space-between" align="flex-end" isWrapping>
        <Column accessible gap="none">
          <Text variant="price">{`₹${formatPrice(signal.price, segment)}`}</Text>
          <SignalAge signal={signal} />
        </Column>
        <MoveSinceSignal signal={signal} />
      </Row>
    </Column>
  );
}

function SignalAge({ signal: { triggered_at: triggeredAt } }: SignalSummaryProps) {
  const age = formatAge(useCurrentTimestamp() - dayjs(triggeredAt).unix());
  return <Text variant="caption">{`${formatRecentTime(triggeredAt)} · ${age}`}</Text>;
}

function MoveSinceSignal({ signal: { symbol, price, instrument } }: SignalSummaryProps) {
  const quote = useLiveQuote(symbol);
  if (!quote) return null;
  return (
    <Column accessible gap="none" align="flex-end">
      <Text variant="strong">
        {`${quote.state === 'live' ? 'Now' : 'Last'} ${formatPrice(quote.last_price, instrument.segment)}`}
      </Text>
      <Text variant="caption">
        <SignedText variant="caption" value={(quote.last_price / price - 1) * 100} format={formatPercent} /> since alert
      </Text>
    </Column>
  );
}
