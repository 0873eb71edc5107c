// The app has no shutdown, so a test can end while redux-persist's write
// interval is pending. If the next test installs fake timers, that interval
// can no longer clear itself, and it keeps the Jest worker alive.

const setRealInterval = setInterval;
const clearRealInterval = clearInterval;
const intervals: ReturnType<typeof setInterval>[] = [];

Object.assign(globalThis, {
  setInterval(callback: () => void, delayMs: number) {
    const interval = setRealInterval(callback, delayMs);
    intervals.push(interval);
    return interval;
  },
});

afterEach(() => intervals.splice(0).forEach(clearRealInterval));
