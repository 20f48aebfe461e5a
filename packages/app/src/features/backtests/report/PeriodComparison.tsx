import type { Schemas } from '../../../api';

import {
  Column,
  createThemedStyles,
  formatDate,
  formatNumber,
  KeyValueRow,
  RADIUS,
  Row,
  SignedText,
  SPACING,
  Text,
} from '../../../ui';
import { formatProfitFactor, formatWinRate } from '../formatting';
import { Section } from './Section';

const PERIOD_TITLES = ['First 70%', 'Last 30%'];

interface PeriodComparisonProps {
  periods: Schemas['BacktestPeriod'][];
}

export function PeriodComparison({ periods }: PeriodComparisonProps) {
  const styles = useStyles();
  return (
    <Section title="Did it hold up?" note="A strategy that works in only one part of the period may have been lucky.">
      <Row align="stretch">
        {periods.map(({ start_time, end_time, metrics }, index) => (
          <Column key={PERIOD_TITLES[index]} accessible isFlexible gap="xs" style={styles.period}>
            <Text variant="strong">{PERIOD_TITLES[index]}</Text>
            <Text variant="caption">
              {index === 0 ? `Until ${formatDate(end_time)}` : `From ${formatDate(start_time)}`}
            </Text>
            <SignedText variant="title" value={metrics.pnl} />
            <KeyValueRow isFlush label="Trades" value={formatNumber(metrics.trade_count)} />
            <KeyValueRow isFlush label="Win rate" value={formatWinRate(metrics)} />
            <KeyValueRow isFlush label="Profit factor" value={formatProfitFactor(metrics)} />
            {metrics.has_too_few_trades && (
              <Text variant="caption" color="warning">
                Too few to judge
              </Text>
            )}
          </Column>
        ))}
      </Row>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  period: { padding: SPACING.md, borderRadius: RADIUS.input, backgroundColor: colors.surface },
}));
