// The Firestore emulator sometimes omits a write from a listener or fails a commit; see docs/testing.md.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });
