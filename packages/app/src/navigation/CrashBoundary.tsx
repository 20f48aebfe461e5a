import type { PropsWithChildren } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { ErrorBoundary } from 'react-error-boundary';

import { useServices } from '../services/ServicesContext';
import { EmptyState } from '../ui';

export interface CrashBoundaryProps extends PropsWithChildren {
  navigation?: { canGoBack(): boolean; goBack(): void };
}

/** Reports a rendering error in `children`, and offers to render them again or to go back. */
export function CrashBoundary({ navigation, children }: CrashBoundaryProps) {
  const { crashReporter } = useServices();

  function renderFallback({ resetErrorBoundary }: FallbackProps) {
    return (
      <EmptyState
        icon={faTriangleExclamation}
        iconColor="warning"
        title="This screen ran into a problem"
        message="Your strategies, deployments and orders are not affected."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
        secondaryAction={navigation?.canGoBack() ? { label: 'Go back', onPress: navigation.goBack } : undefined}
      />
    );
  }

  return (
    <ErrorBoundary fallbackRender={renderFallback} onError={(error) => crashReporter.reportError(error)}>
      {children}
    </ErrorBoundary>
  );
}
