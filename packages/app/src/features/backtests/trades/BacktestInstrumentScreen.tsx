import type { Schemas } from '../../../api';
import type { ScreenProps } from '../../../ui';

import { useState } from 'react';

import { flattenPages } from '../../../api';
import { EmptyState, QueryFallback, QueryList, Screen, Tabs } from '../../../ui';
import { useInstrumentReport, useTrades } from '../queries';
import { Analysis } from '../report/Analysis';
import { CurveChart } from '../report/CurveChart';
import { DrawdownChart } from '../report/DrawdownChart';
import { Overview } from '../report/Overview';
import { TradeRow } from './TradeRow';

const TAB_OPTIONS = [
  { value: 'trades', label: 'Trades' },
  { value: 'analysis', label: 'Analysis' },
] as const;

export function BacktestInstrumentScreen({ route }: ScreenProps<'BacktestInstrument'>) {
  const { rowId } = route.params;
  const query = useInstrumentReport(rowId);
  const report = query.data;
  return (
    <Screen title={report?.symbol ?? 'Instrument'} subtitle={report?.backtest.strategy_name} layout="fixed">
      {report ? <TradeList rowId={rowId} report={report} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

interface TradeListProps {
  rowId: string;
  report: Schemas['InstrumentReport'];
}

function TradeList({ rowId, report }: TradeListProps) {
  const query = useTrades(rowId);
  const [tab, setTab] = useState<(typeof TAB_OPTIONS)[number]['value']>('trades');
  const isTradesTab = tab === 'trades';

  return (
    <QueryList
      query={isTradesTab ? query : { ...query, hasNextPage: false }}
      items={isTradesTab ? flattenPages(query.data) : []}
      keyExtractor={(trade) => String(trade.number)}
      renderItem={({ item }) => <TradeRow rowId={rowId} report={report} trade={item} />}
      ListEmptyComponent={isTradesTab ? <EmptyState title="No trades in this period" /> : <Analysis {...report} />}
      ListHeaderComponent={
        <>
          <Overview summary={report.summary}>
            <CurveChart label="Equity curve" points={report.equity} />
            <DrawdownChart points={report.drawdown} caption="The fall from the last peak" />
          </Overview>
          <Tabs label="Instrument result" options={TAB_OPTIONS} value={tab} onChange={setTab} />
        </>
      }
    />
  );
}
