import type { ScreenProps } from '../../../ui';

import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useCallback, useEffect } from 'react';

import { hasErrorCode } from '../../../api';
import { Banner, Button, EmptyState, EqualColumns, getErrorMessage, QueryFallback, Screen, Spinner } from '../../../ui';
import { useScan, useScanner, useScanRun } from '../queries';
import { GoLiveButton } from './GoLiveButton';
import { HeaderActions } from './HeaderActions';
import { LiveBanner } from './LiveBanner';
import { MatchList } from './MatchList';

export function ScannerResultsScreen({ navigation, route }: ScreenProps<'ScannerResults'>) {
  const { scannerId, runId, shouldScan } = route.params;
  const scannerQuery = useScanner(scannerId);
  const scanner = scannerQuery.data;
  const displayedRunId = runId ?? scanner?.last_run?.id;
  const runQuery = useScanRun(displayedRunId);
  const { mutate: requestScan, reset: clearScanError, isPending: isScanning, error: scanError } = useScan(scannerId);

  const startScan = useCallback(() => {
    navigation.setParams({ runId: undefined, shouldScan: undefined });
    requestScan();
  }, [navigation, requestScan]);

  useEffect(() => {
    if (shouldScan) startScan();
  }, [shouldScan, startScan]);

  if (!scanner) {
    return (
      <Screen title="Scanner results">
        <QueryFallback query={scannerQuery} />
      </Screen>
    );
  }

  function selectRun(selectedRunId: string | undefined) {
    clearScanError();
    navigation.setParams({ runId: selectedRunId });
  }

  function renderContent() {
    if (isScanning || shouldScan) return <Spinner />;
    if (scanError) {
      const canRetry = !hasErrorCode(scanError, 'plan_expired', 'quota_exceeded');
      return (
        <EmptyState
          icon={faTriangleExclamation}
          iconColor="warning"
          title="Could not scan"
          message={getErrorMessage(scanError)}
          action={canRetry ? { label: 'Retry', requiresConnection: true, onPress: startScan } : undefined}
          secondaryAction={displayedRunId ? { label: 'Show the last result', onPress: clearScanError } : undefined}
        />
      );
    }
    if (!displayedRunId) {
      return <EmptyState icon={faFilter} title="Not scanned yet" message="Tap Scan to see what matches now." />;
    }
    if (!scanner || !runQuery.data) return <QueryFallback query={runQuery} />;
    return <MatchList scannerName={scanner.name} run={runQuery.data} onRefresh={scannerQuery.refetch} />;
  }

  const isEarlierRun = displayedRunId !== scanner.last_run?.id && !scannerQuery.isFetching;
  return (
    <Screen
      title={scanner.name}
      layout="fixed"
      headerRight={<HeaderActions scanner={scanner} onSelectRun={selectRun} />}
      footer={
        <EqualColumns>
          <GoLiveButton scanner={scanner} />
          <Button label="Scan" requiresConnection isLoading={isScanning} onPress={startScan} />
        </EqualColumns>
      }
    >
      <LiveBanner scanner={scanner} />
      {isEarlierRun && (
        <Banner
          message="This is an earlier run."
          action={{ label: 'Show latest', onPress: () => selectRun(undefined) }}
        />
      )}
      {renderContent()}
    </Screen>
  );
}
