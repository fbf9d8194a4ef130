// The Firestore emulator sometimes fails to deliver a write to a listener; see docs/testing.md.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });
