/** Continues after a failure, so that one failed step cannot leave the camera or microphone open. */
export function runCleanups(cleanups: readonly (() => void)[], onError: (error: unknown) => void): void {
  for (const cleanup of cleanups) {
    try {
      cleanup();
    } catch (error) {
      onError(error);
    }
  }
}
