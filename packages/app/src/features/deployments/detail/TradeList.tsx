import type { Position } from '../queries';
import type { SectionProps } from './SectionProps';

import { flattenPages } from '../../../api';
import { formatQuantity } from '../../../editors/trading/labels';
import { EmptyState, formatPrice, formatRecentTime, ListRow, QueryList, SignedText, Text } from '../../../ui';
import { formatExitReason } from '../formatting';
import { useDeploymentTrades } from '../queries';

export function TradeList({ detail, header }: SectionProps) {
  const query = useDeploymentTrades(detail.deployment.id);
  return (
    <QueryList
      query={query}
      items={flattenPages(query.data)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TradeRow trade={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState title="No trades yet" message="A trade appears here when its position closes." />}
    />
  );
}

function TradeRow({ trade }: { trade: Position }) {
  const { symbol, segment } = trade.instrument;
  const prices = [trade.entry_price, trade.exit_price].flatMap((price) => (price ? formatPrice(price, segment) : []));
  return (
    <ListRow
      title={symbol}
      subtitle={`${formatQuantity(trade.quantity, segment)} · ${prices.join(' → ')}`}
      trailing={<SignedText value={trade.pnl} />}
    >
      <Text variant="caption">
        {`${formatExitReason(trade.exit_reason)} · ${formatRecentTime(trade.closed_at ?? trade.opened_at)}`}
      </Text>
    </ListRow>
  );
}
