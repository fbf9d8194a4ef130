import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  /** Rendered until `children` mount. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts `children` in a later, low-priority render, so that they do not delay the first frame. */
export function Deferred({ fallback, children }: DeferredProps): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}
