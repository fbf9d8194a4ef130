/** Keeps running at real speed after it is moved. The emulators' clock is not affected. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    getCurrentTime: () => Date.now() + offsetMs,
    setCurrentTime(time: number) {
      offsetMs = time - Date.now();
    },
    advanceTime(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}
