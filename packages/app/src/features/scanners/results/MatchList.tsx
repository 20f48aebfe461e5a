import type { SortOrder } from '../../../ui';
import type { ScanRun } from '../queries';
import type { MatchSelection } from './MatchSheet';
import type { SortKey } from './sorting';

import { useState } from 'react';
import { FlatList } from 'react-native';

import { EmptyState, SortBar, useRefreshControl } from '../../../ui';
import { MatchRow } from './MatchRow';
import { MatchSheet } from './MatchSheet';
import { RunSummary } from './RunSummary';
import { ASCENDING_KEYS, listSortOptions, sortMatches } from './sorting';

interface MatchListProps {
  scannerName: string;
  run: ScanRun;
  onRefresh: () => unknown;
}

export function MatchList({ scannerName, run, onRefresh }: MatchListProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const [selectedOrder, setSelectedOrder] = useState<SortOrder<SortKey>>();
  // The selection keeps its run, so that a live run does not change the open sheet.
  const [selection, setSelection] = useState<MatchSelection>();
  const sortOptions = listSortOptions(run);
  const order =
    selectedOrder && sortOptions.some(({ value }) => value === selectedOrder.key)
      ? selectedOrder
      : { key: sortOptions[0].value, isDescending: true };
  const matches = sortMatches(run.matches, order);

  return (
    <>
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={matches}
        keyExtractor={({ symbol }) => symbol}
        refreshControl={refreshControl}
        renderItem={({ item: match }) => (
          <MatchRow match={match} run={run} onPress={() => setSelection({ match, run })} />
        )}
        ListHeaderComponent={
          <>
            <RunSummary scannerName={scannerName} run={{ ...run, matches }} />
            {matches.length > 1 && (
              <SortBar options={sortOptions} ascendingKeys={ASCENDING_KEYS} order={order} onChange={setSelectedOrder} />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            title="Nothing met these conditions"
            message="Loosen them, scan a larger basket, or go live to be told when something does."
          />
        }
      />
      {selection && <MatchSheet {...selection} onClose={() => setSelection(undefined)} />}
    </>
  );
}
