import { onLog } from 'firebase/app';

// gRPC reads a message's content as the length prefix of the next one.
const CORRUPT_STREAM_PATTERN = /RESOURCE_EXHAUSTED: Received message larger than max/;

/**
 * Calls `listener` when the Firestore emulator has corrupted a Listen stream; see docs/testing.md.
 * The SDK treats that as an overloaded server, waits 30 to 90 s, and reports it only in its log.
 */
export function setCorruptStreamListener(listener: () => void): void {
  onLog(({ message }) => CORRUPT_STREAM_PATTERN.test(message) && listener(), { level: 'error' });
}
