import type { ReactNode } from 'react';
import type { Schemas } from '../../api';

import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { UserFacingError } from '../../services/UserFacingError';
import { createThemedStyles, Spinner } from '../../ui';

const PAGE_TIMEOUT_MS = 15_000;
const PAGE_ERROR = new UserFacingError('Your broker’s page did not load. Check your connection and try again.');

interface HostedPageFlowProps<Attempt> {
  accessibilityLabel: string;
  onStart: () => Promise<Attempt>;
  /** Called at most once for each attempt. */
  onRedirect: (redirectUrl: string, attempt: Attempt) => Promise<void>;
  /** Called after `onRedirect` resolves, unless the user has left the screen. */
  onSuccess: () => void;
  renderError: (error: Error, restart: () => void) => ReactNode;
}

interface PageAttempt {
  page: Schemas['HostedPage'];
}

/** Shows a broker's page until it redirects. Its address is single-use, so a retry requests a new one. */
export function HostedPageFlow<Attempt extends PageAttempt>(props: HostedPageFlowProps<Attempt>) {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return <HostedPageAttempt key={attemptIndex} {...props} onRestart={() => setAttemptIndex(attemptIndex + 1)} />;
}

function HostedPageAttempt<Attempt extends PageAttempt>({
  accessibilityLabel,
  onStart,
  onRedirect,
  onSuccess,
  onRestart,
  renderError,
}: HostedPageFlowProps<Attempt> & { onRestart: () => void }) {
  const styles = useStyles();
  const { WebView } = useServices();
  const [pageState, setPageState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const hasRedirectedRef = useRef(false);
  // A query would refetch, and so reload the page, when the user returns from an authenticator app.
  const { mutate: startAttempt, data: attempt, error: startError } = useMutation({ mutationFn: onStart });
  const completion = useMutation({
    mutationFn: (redirect: { url: string; attempt: Attempt }) => onRedirect(redirect.url, redirect.attempt),
  });

  useEffect(() => startAttempt(), [startAttempt]);

  useEffect(() => {
    if (!attempt || pageState !== 'loading') return;
    const timer = setTimeout(() => setPageState('failed'), PAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [attempt, pageState]);

  function handleRedirect(url: string) {
    if (!attempt || hasRedirectedRef.current) return;
    hasRedirectedRef.current = true;
    completion.mutate({ url, attempt }, { onSuccess });
  }

  const error = startError ?? completion.error;
  if (error) return renderError(error, onRestart);
  if (!attempt || !completion.isIdle) return <Spinner />;
  if (pageState === 'failed') return renderError(PAGE_ERROR, onRestart);
  return (
    <>
      <WebView
        url={attempt.page.url}
        redirectUrl={attempt.page.redirect_url}
        accessibilityLabel={accessibilityLabel}
        onRedirect={handleRedirect}
        onLoadEnd={() => setPageState((state) => (state === 'loading' ? 'loaded' : state))}
        onError={() => setPageState('failed')}
      />
      {pageState === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Spinner />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { backgroundColor: colors.background },
}));
