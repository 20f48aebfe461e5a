import type { BacktestDetail } from '../queries';

import { FlatList } from 'react-native';

import { Badge, Column, Divider, formatCount, ListRow, ProgressBar, Text } from '../../../ui';
import { formatDateRange } from '../formatting';

interface ProgressViewProps {
  backtest: BacktestDetail;
}

export function ProgressView({ backtest }: ProgressViewProps) {
  const rows = backtest.results;
  const finishedCount = rows.filter((row) => row.status !== 'pending').length;
  const progressText = `Tested ${finishedCount} of ${formatCount(rows.length, 'instrument')}`;
  return (
    <>
      <Column isPadded gap="md">
        <Text variant="title">{backtest.status === 'queued' ? 'Waiting to start' : progressText}</Text>
        <ProgressBar fraction={finishedCount / rows.length} label={progressText} />
        <Text variant="caption">
          {formatDateRange(backtest.start_date, backtest.end_date)}. You can leave this screen; the result will be on
          your strategy.
        </Text>
      </Column>
      <Divider />
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item: { symbol, status } }) => (
          <ListRow title={symbol} trailing={status === 'pending' ? 'Waiting' : <Badge label="Done" color="accent" />} />
        )}
      />
    </>
  );
}
