import { flattenPages } from '../../../api';
import { EmptyState, formatRecentTime, ListRow, QueryList, Sheet } from '../../../ui';
import { formatMatchCounts } from '../formatting';
import { useScanRuns } from '../queries';

interface RunHistorySheetProps {
  scannerId: string;
  onSelect: (runId: string) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export function RunHistorySheet({ scannerId, onSelect, onClose }: RunHistorySheetProps) {
  const query = useScanRuns(scannerId);

  function selectRun(runId: string) {
    onClose();
    onSelect(runId);
  }

  return (
    <Sheet isVisible isFullHeight layout="fixed" title="Earlier runs" onClose={onClose}>
      <QueryList
        query={query}
        items={flattenPages(query.data)}
        keyExtractor={({ id }) => id}
        renderItem={({ item: run }) => (
          <ListRow
            title={formatRecentTime(run.ran_at)}
            subtitle={`${run.scheduled_at ? 'Live' : 'Manual'} · ${run.universe_name} · ${run.timeframe}`}
            trailing={formatMatchCounts(run)}
            hasChevron
            onPress={() => selectRun(run.id)}
          />
        )}
        ListEmptyComponent={<EmptyState title="No runs yet" message="Each scan is listed here." />}
      />
    </Sheet>
  );
}
