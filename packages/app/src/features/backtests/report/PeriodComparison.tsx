import type { ReactNode } from 'react';
import type { Schemas } from '../../../api';

import { Column, formatDate, formatNumber, Row, SignedText, Text, TextSlot } from '../../../ui';
import { formatProfitFactor, formatShortMoney, formatWinRate } from '../formatting';
import { Section } from './Section';

type Period = Schemas['BacktestPeriod'];

const PERIOD_TITLES = ['First 70%', 'Last 30%'];

interface PeriodComparisonProps {
  periods: Period[];
}

export function PeriodComparison({ periods }: PeriodComparisonProps) {
  const renderRow = (label: string, renderCell: (metrics: Period['metrics'], index: number) => ReactNode) => (
    <Row accessible>
      <Column isFlexible>
        <Text color="textMuted">{label}</Text>
      </Column>
      {periods.map(({ metrics }, index) => (
        <Column key={index} isFlexible align="flex-end">
          <TextSlot variant="strong">{renderCell(metrics, index)}</TextSlot>
        </Column>
      ))}
    </Row>
  );

  return (
    <Section
      title="Did it hold up?"
      note={`The last 30% starts on ${formatDate(periods[1].start_time)}. A strategy that works in only one part may have been lucky.`}
    >
      {renderRow('Period', (_, index) => PERIOD_TITLES[index])}
      {renderRow('Net P&L', ({ pnl }) => (
        <SignedText value={pnl} format={formatShortMoney} />
      ))}
      {renderRow('Trades', ({ trade_count, has_too_few_trades }) =>
        has_too_few_trades ? (
          <Text variant="strong" color="warning" align="right">{`${trade_count}, too few`}</Text>
        ) : (
          formatNumber(trade_count)
        ),
      )}
      {renderRow('Win rate', formatWinRate)}
      {renderRow('Profit factor', formatProfitFactor)}
    </Section>
  );
}
