import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';

import { useIsOnline } from '../../state/connection';
import { getErrorMessage } from '../format/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? faTriangleExclamation : faWifi}
      iconColor="warning"
      title={isOnline ? 'Could not load this' : 'This needs a connection'}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', variant: 'secondary', onPress: onRetry }}
    />
  );
}
