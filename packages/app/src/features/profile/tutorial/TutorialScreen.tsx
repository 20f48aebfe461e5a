import { useState } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { UserFacingError } from '../../../services/UserFacingError';
import { useIsOnline } from '../../../state/connection';
import { ErrorState, Screen, WebPage } from '../../../ui';

const LOAD_ERROR = new UserFacingError('The video did not load. Check your connection and try again.');

export function TutorialScreen() {
  const { transport } = useServices();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(!isOnline);
  return (
    <Screen title="How Niyam works" layout="fixed">
      {hasFailed ? (
        <ErrorState error={LOAD_ERROR} onRetry={() => setHasFailed(!isOnline)} />
      ) : (
        <WebPage
          url={`${transport.baseUrl}/tutorial`}
          accessibilityLabel="Tutorial video"
          onError={() => setHasFailed(true)}
        />
      )}
    </Screen>
  );
}
