import { createContext, use, useEffect } from 'react';
import type { RootRoute } from '../navigation/types';

interface Launch {
  /** The destination of the last press on the Home snapshot, until a navigator has opened it. */
  requestedRoute: RootRoute | null;
  clearRequestedRoute: () => void;
  hideSnapshot: () => void;
}

export const LaunchContext = createContext<Launch | null>(null);

/** Uncovers the calling screen one frame after it mounts, when presses queued on the snapshot have been handled. */
export function useHideHomeSnapshot(): void {
  const launch = use(LaunchContext);
  useEffect(() => {
    if (!launch) return undefined;
    const frameId = requestAnimationFrame(launch.hideSnapshot);
    return () => cancelAnimationFrame(frameId);
  }, [launch]);
}
