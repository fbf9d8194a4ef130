import { SECOND_MS } from '@rolelight/domain';
import { useSyncExternalStore } from 'react';

// Faster than the seconds that it displays, so that timer drift never skips one.
const TICK_INTERVAL_MS = SECOND_MS / 2;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Keeps a value that depends on the time up to date, and re-renders only when that value changes. */
export function useTickingValue<Value extends string | number | boolean>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeToTicks, getValue);
}
