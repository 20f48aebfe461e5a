import type { Scanner } from './queries';

import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';

import { flattenPages } from '../../api';
import {
  Badge,
  Button,
  EmptyState,
  EqualColumns,
  formatRecentTime,
  ListRow,
  QueryList,
  Row,
  Screen,
  Text,
} from '../../ui';
import { formatMatchCounts } from './formatting';
import { useScanners } from './queries';

export function ScannersScreen() {
  const navigation = useNavigation();
  const query = useScanners();
  const scanners = flattenPages(query.data);
  const openReadyMadeScans = () => navigation.navigate('ReadyMadeScans');
  const openBuilder = () => navigation.navigate('ScannerBuilder');
  const actions = (
    <EqualColumns>
      <Button variant="secondary" label="Ready-made" icon={faBookOpen} onPress={openReadyMadeScans} />
      <Button label="Build" icon={faPlus} onPress={openBuilder} />
    </EqualColumns>
  );

  return (
    <Screen title="Scanners" layout="fixed" footer={scanners.length > 0 && actions}>
      <QueryList
        query={query}
        items={scanners}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ScannerRow scanner={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={faFilter}
            title="Build a scanner"
            message="Find the stocks that meet your conditions right now, and get told when new ones do."
            action={{ label: 'Pick a ready-made scan', icon: faBookOpen, onPress: openReadyMadeScans }}
            secondaryAction={{ label: 'Build your own', icon: faPlus, onPress: openBuilder }}
          />
        }
      />
    </Screen>
  );
}

interface ScannerRowProps {
  scanner: Scanner;
}

function ScannerRow({ scanner }: ScannerRowProps) {
  const navigation = useNavigation();
  const { last_run: lastRun } = scanner;
  return (
    <ListRow
      title={scanner.name}
      hasChevron
      onPress={() => navigation.navigate('ScannerResults', { scannerId: scanner.id })}
    >
      <Text variant="caption" color="text" numberOfLines={2}>
        {scanner.description.sentence}
      </Text>
      <Text variant="caption">
        {scanner.universe_name} · {scanner.timeframe}
      </Text>
      <Row isWrapping>
        {scanner.state === 'live' && <Badge label={`Live · ${scanner.live_interval_min} min`} color="accent" />}
        <Text variant="caption">
          {lastRun ? `${formatMatchCounts(lastRun)} · ${formatRecentTime(lastRun.ran_at)}` : 'Not scanned yet'}
        </Text>
      </Row>
    </ListRow>
  );
}
