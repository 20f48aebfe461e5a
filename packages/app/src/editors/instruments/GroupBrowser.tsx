import type { InstrumentGroup } from './instrumentQueries';
import type { SelectionProps } from './InstrumentRow';

import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, EmptyState, formatCount, IconButton, ListRow, QueryList, Row, SPACING, Text } from '../../ui';
import { useGroupMembers, useInstrumentGroups } from './instrumentQueries';
import { InstrumentRow } from './InstrumentRow';

const KIND_LABELS: Record<InstrumentGroup['kind'], string> = { index: 'Index', sector: 'Sector' };

interface GroupBrowserProps extends Required<SelectionProps> {
  maxCount: number;
  limitMessage: string;
  onAdd: (symbols: string[]) => void;
}

/** Lists the indices and sectors, then the members of the one that the user opens. */
export function GroupBrowser(props: GroupBrowserProps) {
  const query = useInstrumentGroups();
  const [group, setGroup] = useState<InstrumentGroup | null>(null);

  if (group) return <GroupMembers group={group} onBack={() => setGroup(null)} {...props} />;
  return (
    <QueryList
      query={query}
      items={query.data}
      keyExtractor={({ kind, name }) => `${kind}:${name}`}
      renderItem={({ item }) => (
        <ListRow
          title={item.name}
          subtitle={`${KIND_LABELS[item.kind]} · ${formatCount(item.member_count, 'stock')}`}
          hasChevron
          onPress={() => setGroup(item)}
        />
      )}
      ListEmptyComponent={<EmptyState title="No sectors or indices yet" message="Use Search to add instruments." />}
    />
  );
}

interface GroupMembersProps extends GroupBrowserProps {
  group: InstrumentGroup;
  onBack: () => void;
}

function GroupMembers({ group, maxCount, limitMessage, selectedSymbols, onAdd, onBack, onSelect }: GroupMembersProps) {
  const query = useGroupMembers(group);
  const newSymbols = (query.data ?? [])
    .map(({ symbol }) => symbol)
    .filter((symbol) => !selectedSymbols.includes(symbol));
  const remainingCount = Math.max(maxCount - selectedSymbols.length, 0);
  const isOverLimit = newSymbols.length > remainingCount;

  return (
    <>
      <Row style={styles.header}>
        <IconButton icon={faArrowLeft} label="All sectors and indices" onPress={onBack} />
        <Text variant="heading" style={styles.title}>
          {group.name}
        </Text>
        {newSymbols.length > 0 && (
          <Button
            variant="text"
            label={`Add all ${newSymbols.length}`}
            isDisabled={isOverLimit}
            onPress={() => onAdd(newSymbols)}
          />
        )}
      </Row>
      {isOverLimit && (
        <Banner message={`${limitMessage} There is room for ${remainingCount} of these ${newSymbols.length}.`} />
      )}
      <QueryList
        query={query}
        items={query.data}
        keyExtractor={({ symbol }) => symbol}
        renderItem={({ item }) => (
          <InstrumentRow instrument={item} selectedSymbols={selectedSymbols} onSelect={onSelect} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.xs },
  title: { flex: 1 },
});
