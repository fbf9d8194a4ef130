const STEP_COUNT = 20;

/** Calls `onStep` with fractions up to 1, evenly over `durationMs`. Stops early when `signal` aborts. */
export async function simulateProgress(
  durationMs: number,
  signal: AbortSignal,
  onStep: (fraction: number) => Promise<void> | void,
): Promise<void> {
  for (let stepNumber = 1; stepNumber <= STEP_COUNT; stepNumber += 1) {
    await new Promise((resolve) => setTimeout(resolve, durationMs / STEP_COUNT));
    if (signal.aborted) return;
    await onStep(stepNumber / STEP_COUNT);
  }
}
