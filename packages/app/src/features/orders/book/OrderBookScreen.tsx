import type { Schemas } from '../../../api';
import type { Option } from '../../../ui';
import type { OrderGroup } from '../queries';

import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { useState } from 'react';

import { flattenPages } from '../../../api';
import { Divider, EmptyState, formatCompactMoney, formatCount, QueryList, Screen, StatGrid, Tabs } from '../../../ui';
import { useOrderBookSummary, useOrders } from '../queries';
import { ExpiredLinkBanners } from './ExpiredLinkBanners';
import { OrderRow } from './OrderRow';

const EMPTY_STATE_BY_GROUP: Record<OrderGroup, { title: string; message: string }> = {
  all: { title: 'No orders today', message: 'Buy or sell from Technicals, a scan or an alert, and follow it here.' },
  working: { title: 'No open orders', message: 'Orders that are waiting to fill appear here.' },
  live: { title: 'No live orders today', message: 'Orders that you send to your broker from Niyam appear here.' },
  paper: { title: 'No paper orders today', message: 'Paper trade a strategy to see its simulated orders here.' },
};

export function OrderBookScreen() {
  const [group, setGroup] = useState<OrderGroup>('all');
  const orders = useOrders(group);
  const { data: summary } = useOrderBookSummary();
  const groupOptions: Option<OrderGroup>[] = [
    { value: 'all', label: 'All' },
    { value: 'working', label: summary?.working_count ? `Open (${summary.working_count})` : 'Open' },
    { value: 'live', label: 'Live' },
    { value: 'paper', label: 'Paper' },
  ];

  return (
    <Screen title="Orders" layout="fixed">
      <Tabs label="Order filter" options={groupOptions} value={group} onChange={setGroup} />
      <ExpiredLinkBanners orders={flattenPages(orders.data)} />
      <QueryList
        query={orders}
        items={flattenPages(orders.data)}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => <OrderRow order={item} />}
        ListHeaderComponent={summary && <TradedValues summary={summary} />}
        ListEmptyComponent={<EmptyState icon={faReceipt} {...EMPTY_STATE_BY_GROUP[group]} />}
      />
    </Screen>
  );
}

interface TradedValuesProps {
  summary: Schemas['OrderBookSummary'];
}

function TradedValues({ summary: { live, paper } }: TradedValuesProps) {
  if (live.order_count + paper.order_count === 0) return null;
  const stats = Object.entries({ Live: live, Paper: paper }).map(([name, totals]) => ({
    label: `${name} · ${formatCount(totals.order_count, 'order')}`,
    value: `${formatCompactMoney(totals.traded_value)} traded`,
  }));
  return (
    <>
      <StatGrid stats={stats} columnCount={2} />
      <Divider />
    </>
  );
}
