import type { ScreenProps } from '../../ui';

import { ListRow, QueryList, Screen, SectionLabel } from '../../ui';
import { useScannerTemplates } from './queries';

export function ReadyMadeScansScreen({ navigation }: ScreenProps<'ReadyMadeScans'>) {
  const query = useScannerTemplates();
  return (
    <Screen title="Ready-made scans" layout="fixed">
      <QueryList
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { category, name, summary, conditions, timeframe }, index }) => (
          <>
            {category !== query.data?.[index - 1]?.category && <SectionLabel>{category}</SectionLabel>}
            <ListRow
              title={name}
              subtitle={summary}
              trailing={timeframe}
              hasChevron
              onPress={() => navigation.navigate('ScannerBuilder', { prefill: { name, conditions, timeframe } })}
            />
          </>
        )}
      />
    </Screen>
  );
}
