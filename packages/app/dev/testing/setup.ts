import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native/pure';

configure({ asyncUtilTimeout: 5000 });

// The library's own cleanup first yields to the event loop, where timers would update the mounted tree outside `act`.
// The `pure` import keeps that hook from being registered before this one.
afterEach(cleanup);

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
