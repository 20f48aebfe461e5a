import { useEffect, useState } from 'react';

import { Button } from '../../ui';

export const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

/** Stays disabled for `RESEND_DELAY_SECONDS` after it mounts. */
export function ResendButton({ isLoading, onPress }: ResendButtonProps) {
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS);
  return (
    <Button
      variant="text"
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      isDisabled={remainingSeconds > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  // Reads the clock on each tick, because timers pause while the user is in their email app.
  useEffect(() => {
    const endTimeMs = Date.now() + durationSeconds * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((endTimeMs - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [durationSeconds]);

  return remainingSeconds;
}
