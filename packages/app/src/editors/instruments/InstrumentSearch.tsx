import type { ReactNode } from 'react';
import type { SelectionProps } from './InstrumentRow';

import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, QueryList, SearchField, SectionLabel, SPACING } from '../../ui';
import { useInstrumentSearch } from './instrumentQueries';
import { InstrumentRow } from './InstrumentRow';
import { useRecentInstruments } from './useRecentInstruments';

interface InstrumentSearchProps extends SelectionProps {
  autoFocus?: boolean;
  /** Shown until the user types, in place of the recent and suggested instruments. */
  children?: ReactNode;
}

/** A search field above its results. Without `selectedSymbols`, a selection also clears the field. */
export function InstrumentSearch({ autoFocus, children, selectedSymbols, onSelect }: InstrumentSearchProps) {
  const [text, setText] = useState('');
  const { addRecentInstrument } = useRecentInstruments();
  const search = text.trim();

  const handleSelect: SelectionProps['onSelect'] = (instrument) => {
    // Reordering the recent instruments while they are listed would move the rows under the user's finger.
    if (search || !selectedSymbols) addRecentInstrument(instrument);
    if (!selectedSymbols) setText('');
    onSelect(instrument);
  };

  return (
    <>
      <View style={styles.field}>
        <SearchField label="Search stocks and futures" value={text} onChange={setText} autoFocus={autoFocus} />
      </View>
      {children && !search ? (
        children
      ) : (
        <SearchResults search={search} selectedSymbols={selectedSymbols} onSelect={handleSelect} />
      )}
    </>
  );
}

interface SearchResultsProps extends SelectionProps {
  search: string;
}

function SearchResults({ search, ...selectionProps }: SearchResultsProps) {
  const query = useInstrumentSearch(search);
  const { recentInstruments } = useRecentInstruments();
  const listedRecentInstruments = search ? [] : recentInstruments;
  const results = query.data?.filter(
    ({ symbol }) => !listedRecentInstruments.some((recent) => recent.symbol === symbol),
  );

  const recentSection = (
    <>
      <SectionLabel>Recent</SectionLabel>
      {listedRecentInstruments.map((instrument) => (
        <InstrumentRow key={instrument.symbol} instrument={instrument} {...selectionProps} />
      ))}
      {Boolean(results?.length) && <SectionLabel>Suggested</SectionLabel>}
    </>
  );
  const emptyState = (
    <EmptyState
      icon={faMagnifyingGlass}
      title="No instruments found"
      message="Try a symbol such as SBIN, a company’s name, or a future such as GOLD or USDINR."
    />
  );
  return (
    <QueryList
      query={query}
      items={results}
      keyboardDismissMode="on-drag"
      keyExtractor={({ symbol }) => symbol}
      renderItem={({ item }) => <InstrumentRow instrument={item} {...selectionProps} />}
      ListHeaderComponent={listedRecentInstruments.length ? recentSection : undefined}
      ListEmptyComponent={listedRecentInstruments.length ? undefined : emptyState}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
