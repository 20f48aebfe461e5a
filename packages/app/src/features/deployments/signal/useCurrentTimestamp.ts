import dayjs from 'dayjs';
import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** The time in Unix seconds. The component re-renders every second. */
export function useCurrentTimestamp(): number {
  const [timestamp, setTimestamp] = useState(() => dayjs().unix());
  useEffect(() => {
    const timer = setInterval(() => setTimestamp(dayjs().unix()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return timestamp;
}
