import type { Instrument } from '../../editors/instruments';
import type { QuotedInstrument } from './useLatestQuote';

import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { StyleSheet } from 'react-native';

import { EmptyState, QueryList, Row, SPACING, Text } from '../../ui';
import { OverviewRow } from './OverviewRow';
import { QuoteStatus } from './QuoteStatus';
import { useOverview } from './technicalsQueries';
import { useLatestQuote } from './useLatestQuote';

// Rows subscribe to prices while they are mounted, so few are kept beyond the screen.
const WINDOW_SIZE = 3;

interface OverviewListProps {
  segment: Instrument['segment'];
  onSelect: (instrument: Instrument) => void;
}

export function OverviewList({ segment, onSelect }: OverviewListProps) {
  const query = useOverview(segment);
  const firstQuotedRow = query.data?.find(({ quote }) => quote);
  return (
    <QueryList
      query={query}
      items={query.data}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyExtractor={({ instrument }) => instrument.symbol}
      renderItem={({ item }) => <OverviewRow row={item} onPress={() => onSelect(item.instrument)} />}
      ListHeaderComponent={firstQuotedRow && <OverviewHeader {...firstQuotedRow} />}
      ListEmptyComponent={
        <EmptyState icon={faChartLine} title="No instruments here yet" message="Try another market, or search above." />
      }
    />
  );
}

function OverviewHeader(props: QuotedInstrument) {
  const quote = useLatestQuote(props);
  return (
    <Row justify="space-between" isWrapping style={styles.header}>
      <Text variant="label">Daily signal</Text>
      <Row>{quote && <QuoteStatus quote={quote} />}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
