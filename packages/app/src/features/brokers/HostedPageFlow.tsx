import type { ReactNode } from 'react';
import type { Schemas } from '../../api';

import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { UserFacingError } from '../../services/UserFacingError';
import { Spinner, WebPage } from '../../ui';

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
  const [hasPageFailed, setHasPageFailed] = useState(false);
  const hasRedirectedRef = useRef(false);
  // A query would refetch, and so reload the page, when the user returns from an authenticator app.
  const { mutate: startAttempt, data: attempt, error: startError } = useMutation({ mutationFn: onStart });
  const completion = useMutation({
    mutationFn: (redirect: { url: string; attempt: Attempt }) => onRedirect(redirect.url, redirect.attempt),
  });

  useEffect(() => startAttempt(), [startAttempt]);

  function handleRedirect(url: string) {
    if (!attempt || hasRedirectedRef.current) return;
    hasRedirectedRef.current = true;
    completion.mutate({ url, attempt }, { onSuccess });
  }

  const error = startError ?? completion.error;
  if (error) return renderError(error, onRestart);
  if (!attempt || !completion.isIdle) return <Spinner />;
  if (hasPageFailed) return renderError(PAGE_ERROR, onRestart);
  return (
    <WebPage
      url={attempt.page.url}
      redirectUrl={attempt.page.redirect_url}
      accessibilityLabel={accessibilityLabel}
      onRedirect={handleRedirect}
      onError={() => setHasPageFailed(true)}
    />
  );
}
