// The background task runs outside React, in the same JavaScript runtime as a suspended app.
const listeners = new Set<() => void>();

/** Returns the unsubscribe function. */
export function subscribeToBackgroundCheckStart(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function emitBackgroundCheckStart(): void {
  listeners.forEach((listener) => listener());
}
