import type { ButtonProps } from '../../../ui';
import type { BacktestDetail } from '../queries';

import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, ListRow, showErrorToast } from '../../../ui';
import { useRetryBacktest } from '../queries';

interface FailureViewProps {
  backtest: BacktestDetail;
  onRetried: (backtestId: string) => void;
  onChangeDates: () => void;
}

export function FailureView({ backtest, onRetried, onChangeDates }: FailureViewProps) {
  const retry = useRetryBacktest();
  const retryAction: ButtonProps = {
    label: 'Retry',
    requiresConnection: true,
    isLoading: retry.isPending,
    onPress: () => retry.mutate(backtest.id, { onSuccess: ({ id }) => onRetried(id), onError: showErrorToast }),
  };
  const datesAction: ButtonProps = { label: 'Change dates', requiresConnection: true, onPress: onChangeDates };
  const hasNoData = backtest.failure_reason === 'no_data';

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState
        icon={faTriangleExclamation}
        iconColor="warning"
        title={hasNoData ? 'Nothing to test' : 'The backtest failed'}
        message={`${backtest.failure_message} It does not count toward your daily limit.`}
        action={hasNoData ? datesAction : retryAction}
        secondaryAction={hasNoData ? retryAction : datesAction}
      />
      {hasNoData &&
        backtest.results.map((row) => <ListRow key={row.id} title={row.symbol} subtitle={row.skip_message} />)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
