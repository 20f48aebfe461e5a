import type { ScanRun } from '../queries';

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Column, Divider, formatCount, formatRecentTime, Row, Sheet, SPACING, Text } from '../../../ui';
import { formatCandle, formatMatchCounts } from '../formatting';
import { ConvertButton } from './ConvertButton';

interface RunSummaryProps {
  scannerName: string;
  run: ScanRun;
}

export function RunSummary({ scannerName, run }: RunSummaryProps) {
  const [areReasonsVisible, setAreReasonsVisible] = useState(false);
  return (
    <>
      {run.is_delayed && <Banner message="Prices were delayed, so this scan may not have used the latest candle." />}
      <Column gap="xs" style={styles.summary}>
        <Row isWrapping gap="none" justify="space-between">
          <Text variant="title" role="heading">
            {formatMatchCounts(run)}
          </Text>
          <ConvertButton scannerName={scannerName} run={run} />
        </Row>
        <Text>{run.description.sentence}</Text>
        <Text variant="caption">
          {run.universe_name} · {run.scanned_count} scanned, {run.skipped_count} skipped
        </Text>
        <Text variant="caption">
          {formatCandle(run.candle_timestamp, run.timeframe)} · Ran {formatRecentTime(run.ran_at)}
        </Text>
      </Column>
      {run.skipped_count > 0 && (
        <Banner
          message={`${formatCount(run.skipped_count, 'instrument')} could not be scanned.`}
          action={{ label: 'See why', onPress: () => setAreReasonsVisible(true) }}
        />
      )}
      <Divider />
      <Sheet isVisible={areReasonsVisible} layout="form" title="Skipped" onClose={() => setAreReasonsVisible(false)}>
        {run.skipped.map(({ reason, message, symbols }) => (
          <Column key={reason} gap="xs">
            <Text variant="strong">{message}</Text>
            <Text>{symbols.join(', ')}</Text>
          </Column>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
