import type { Schemas } from '../../../api';

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Badge, formatPercent, ListRow, NO_VALUE, Row, SignedText, SPACING, StatGrid, Text } from '../../../ui';
import { formatCoveredRange, formatShortMoney, formatTradeRecord } from '../formatting';

const COLUMNS = [
  ['max_gain', 'Max gain'],
  ['max_loss', 'Max loss'],
  ['average_win', 'Avg win'],
  ['average_loss', 'Avg loss'],
] as const;

interface InstrumentRowProps {
  row: Schemas['BacktestRow'];
  combinedSummary: Schemas['BacktestSummary'];
}

export function InstrumentRow({ row, combinedSummary }: InstrumentRowProps) {
  const navigation = useNavigation();
  const { symbol, summary } = row;
  if (!summary) {
    return <ListRow title={symbol} subtitle={row.skip_message} trailing={<Badge label="Skipped" color="warning" />} />;
  }

  const coveredRange = formatCoveredRange(summary);
  const stats = COLUMNS.map(([key, label]) => ({
    label,
    value: <Text>{summary[key] === null ? NO_VALUE : formatShortMoney(summary[key])}</Text>,
  }));
  return (
    <ListRow
      title={
        <Row justify="space-between" rowGap="none" isWrapping>
          <Text variant="heading">{symbol}</Text>
          <SignedText variant="heading" value={summary.pnl} />
        </Row>
      }
      subtitle={`${formatTradeRecord(summary)} · ${formatPercent(summary.max_drawdown_pct)} drawdown`}
      hasChevron
      onPress={() => navigation.navigate('BacktestInstrument', { rowId: row.id })}
    >
      {coveredRange !== formatCoveredRange(combinedSummary) && (
        <Text variant="caption" color="warning">
          Prices only from {coveredRange}
        </Text>
      )}
      {summary.trade_count > 0 && (
        <View style={styles.stats}>
          <StatGrid isFlush stats={stats} columnCount={COLUMNS.length} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stats: { marginTop: SPACING.xs },
});
