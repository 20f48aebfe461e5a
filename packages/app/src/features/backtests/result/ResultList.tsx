import type { QueryState, SortOrder } from '../../../ui';
import type { BacktestDetail } from '../queries';
import type { AnalysisProps } from '../report/Analysis';
import type { SortKey } from './sorting';

import { useMemo, useState } from 'react';

import { Banner, formatCount, QueryList, SortBar, Tabs } from '../../../ui';
import { Analysis } from '../report/Analysis';
import { CurveChart } from '../report/CurveChart';
import { DrawdownChart } from '../report/DrawdownChart';
import { Overview } from '../report/Overview';
import { InstrumentRow } from './InstrumentRow';
import { ASCENDING_KEYS, SORT_OPTIONS, sortRows } from './sorting';
import { TestedRules } from './TestedRules';

const TAB_OPTIONS = [
  { value: 'instruments', label: 'Instruments' },
  { value: 'analysis', label: 'Analysis' },
  { value: 'rules', label: 'Rules' },
] as const;

interface ResultListProps extends AnalysisProps {
  query: QueryState;
  backtest: BacktestDetail;
}

export function ResultList({ query, backtest, summary, breakdown }: ResultListProps) {
  const [tab, setTab] = useState<(typeof TAB_OPTIONS)[number]['value']>('instruments');
  const [order, setOrder] = useState<SortOrder<SortKey>>({ key: 'pnl', isDescending: true });
  const rows = backtest.results;
  const skippedCount = rows.filter((row) => row.status === 'skipped').length;
  const hasSeveralResults = rows.length - skippedCount > 1;
  const hasTrades = summary.trade_count > 0;
  const [deepestDrawdownRow] = sortRows(rows, { key: 'max_drawdown_pct', isDescending: true });
  const drawdownPoints = useMemo(
    () => backtest.pnl_curve.map(({ timestamp, drawdown_pct }) => ({ timestamp, value: -drawdown_pct })),
    [backtest.pnl_curve],
  );

  return (
    <QueryList
      query={query}
      items={tab === 'instruments' ? sortRows(rows, order) : []}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <InstrumentRow row={item} combinedSummary={summary} />}
      ListHeaderComponent={
        <>
          <Overview
            summary={summary}
            drawdownSymbol={hasSeveralResults && hasTrades ? deepestDrawdownRow.symbol : undefined}
          >
            <CurveChart label="Total P&L curve" points={backtest.pnl_curve} />
          </Overview>
          {skippedCount > 0 && (
            <Banner message={`${skippedCount} of ${formatCount(rows.length, 'instrument')} skipped. See why below.`} />
          )}
          <Tabs label="Result" options={TAB_OPTIONS} value={tab} onChange={setTab} />
          {tab === 'instruments' && hasSeveralResults && (
            <SortBar options={SORT_OPTIONS} ascendingKeys={ASCENDING_KEYS} order={order} onChange={setOrder} />
          )}
          {tab === 'analysis' && hasTrades && (
            <DrawdownChart points={drawdownPoints} caption="Combined, at each day’s close" />
          )}
          {tab === 'analysis' && <Analysis backtest={backtest} summary={summary} breakdown={breakdown} />}
          {tab === 'rules' && <TestedRules backtest={backtest} />}
        </>
      }
    />
  );
}
