import type { Signal } from '../queries';
import type { SectionProps } from './SectionProps';

import { useNavigation } from '@react-navigation/native';

import { flattenPages } from '../../../api';
import { SIDE_APPEARANCES } from '../../../editors/rules';
import { Badge, EmptyState, formatPrice, formatRecentTime, ListRow, QueryList, Row, Text } from '../../../ui';
import { SIGNAL_STATUS_APPEARANCES } from '../formatting';
import { useDeploymentSignals } from '../queries';

export function SignalList({ detail, header }: SectionProps) {
  const query = useDeploymentSignals(detail.deployment.id);
  return (
    <QueryList
      query={query}
      items={flattenPages(query.data)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SignalRow signal={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState title="No alerts yet" message="Open an instrument under Status to see why." />}
    />
  );
}

function SignalRow({ signal }: { signal: Signal }) {
  const navigation = useNavigation();
  const status = SIGNAL_STATUS_APPEARANCES[signal.status];
  return (
    <ListRow
      title={
        <Row>
          <Badge {...SIDE_APPEARANCES[signal.side]} />
          <Text variant="strong">{signal.symbol}</Text>
        </Row>
      }
      subtitle={`${signal.reason_label} · ${formatRecentTime(signal.triggered_at)}`}
      trailing={
        <>
          <Text variant="strong">{formatPrice(signal.price, signal.instrument.segment)}</Text>
          <Text variant="caption" color={status.color}>
            {status.label}
          </Text>
        </>
      }
      hasChevron
      onPress={() => navigation.navigate('AlertDetail', { signalId: signal.id })}
    />
  );
}
