/** Keeps running at real speed after it is moved. The emulators' clock is not affected. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    getCurrentTime: () => Date.now() + offsetMs,
    advanceTime(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}
