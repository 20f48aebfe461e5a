import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 5000 });

// The query cache's garbage collection timers would keep the Jest process alive for minutes.
const queryTimers: ReturnType<typeof setTimeout>[] = [];
timeoutManager.setTimeoutProvider<ReturnType<typeof setTimeout>>({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    queryTimers.push(timer);
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

afterAll(() => queryTimers.forEach((timer) => clearTimeout(timer)));
