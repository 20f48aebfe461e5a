import type { Schemas } from '../../api';
import type { Timeframe } from '../../ui';

import { StyleSheet, View } from 'react-native';

import { Column, Divider, formatDate, formatRecentTime, Row, SPACING, Text } from '../../ui';
import { ChartSection } from './ChartSection';
import { ComponentTable } from './ComponentTable';
import { RatingGauge } from './RatingGauge';
import { VoteCounts } from './VoteCounts';

interface TechnicalSummaryProps {
  technicals: Schemas['Technicals'];
  /** The selected time frame. The ratings are dimmed until `technicals` belongs to it. */
  timeframe: Timeframe;
}

export function TechnicalSummary({ technicals, timeframe }: TechnicalSummaryProps) {
  const { instrument, summary } = technicals;
  const isLoading = technicals.timeframe !== timeframe;
  const groups = [
    { title: 'Oscillators', group: summary.oscillators },
    { title: 'Moving averages', group: summary.moving_averages },
  ];
  return (
    <>
      <Row
        gap="lg"
        justify="center"
        isWrapping
        aria-busy={isLoading}
        style={[styles.padded, isLoading && styles.dimmed]}
      >
        <RatingGauge rating={summary.rating} score={summary.score} />
        <Column style={styles.counts}>
          {groups.map((props) => (
            <VoteCounts key={props.title} {...props} />
          ))}
        </Column>
      </Row>
      <Divider />
      <ChartSection symbol={instrument.symbol} timeframe={timeframe} />
      <View aria-busy={isLoading} style={isLoading && styles.dimmed}>
        {groups.map((props) => (
          <ComponentTable key={props.title} {...props} decimalCount={instrument.price_decimals} />
        ))}
        <Text variant="caption" style={styles.padded}>
          {`${describeRatedCandle(technicals)} An indicator without enough history does not vote. A rating is not advice.`}
        </Text>
      </View>
    </>
  );
}

function describeRatedCandle({ timeframe, candle_timestamp: timestamp }: Schemas['Technicals']): string {
  if (timestamp === null) return `There are no closed ${timeframe} candles yet.`;
  const time = timeframe === '1D' ? formatDate(timestamp) : formatRecentTime(timestamp);
  return `Rated on the last closed ${timeframe} candle (${time}).`;
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  counts: { flexGrow: 1, flexBasis: 150 },
  dimmed: { opacity: 0.3 },
});
