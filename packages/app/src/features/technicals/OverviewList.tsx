import type { Instrument } from '../../editors/instruments';
import type { OverviewOrder } from './overviewOrder';
import type { QuotedInstrument } from './useLatestQuote';

import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { StyleSheet } from 'react-native';

import { createPreferenceHook } from '../../state/preferences';
import { ChipGroup, Column, EmptyState, QueryList, Row, SPACING, Text } from '../../ui';
import { ORDER_OPTIONS, sortOverviewRows } from './overviewOrder';
import { OverviewRow } from './OverviewRow';
import { useOverview } from './queries';
import { QuoteStatus } from './QuoteStatus';
import { useLatestQuote } from './useLatestQuote';

// Rows subscribe to prices while they are mounted, so few are kept beyond the screen.
const WINDOW_SIZE = 3;

const useOverviewOrder = createPreferenceHook<OverviewOrder>('overviewOrder', 'movers');

interface OverviewListProps {
  segment: Instrument['segment'];
  onSelect: (instrument: Instrument) => void;
}

export function OverviewList({ segment, onSelect }: OverviewListProps) {
  const query = useOverview(segment);
  const [order, updateOrder] = useOverviewOrder();
  const firstQuotedRow = query.data?.find(({ quote }) => quote);
  const header = firstQuotedRow && (
    <>
      <ChipGroup label="Sort by" options={ORDER_OPTIONS} value={order} onChange={(value) => updateOrder(() => value)} />
      <OverviewHeader {...firstQuotedRow} />
    </>
  );
  return (
    <QueryList
      query={query}
      items={query.data && sortOverviewRows(query.data, order)}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyExtractor={({ instrument }) => instrument.symbol}
      renderItem={({ item }) => <OverviewRow row={item} onPress={() => onSelect(item.instrument)} />}
      ListHeaderComponent={header}
      ListFooterComponent={
        segment === 'equity' && firstQuotedRow ? (
          <Column isPadded>
            <Text variant="caption">These are the leading stocks. Search above for any other.</Text>
          </Column>
        ) : undefined
      }
      ListEmptyComponent={
        <EmptyState icon={faChartLine} title="No instruments here yet" message="Try another market, or search above." />
      }
    />
  );
}

function OverviewHeader(props: QuotedInstrument) {
  const quote = useLatestQuote(props);
  return (
    <Row justify="space-between" rowGap="xs" isWrapping style={styles.header}>
      <Text variant="label">Daily signal · 30-day trend</Text>
      <Row>{quote && <QuoteStatus quote={quote} />}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
