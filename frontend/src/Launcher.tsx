import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SnapshotErrorBoundary } from './components/launch/SnapshotErrorBoundary';
import { AppearanceProviders } from './components/ui/AppearanceProviders';
import { LaunchContext } from './contexts/LaunchContext';
import { readHomeSnapshot, type HomeSnapshot } from './data/launch/homeSnapshot';
import type { RootRoute } from './navigation/types';
import { HomeSnapshotScreen } from './screens/launch/HomeSnapshotScreen';
import type { KeyValueStorage } from './services/core/types';

interface LauncherProps {
  storage: KeyValueStorage;
  /** The app. It should create its services while it renders, so that they do not delay the snapshot. */
  children: ReactNode;
}

/** Draws the stored snapshot of Home, then mounts `children` under it. The first screen that mounts hides it. */
export function Launcher({ storage, children }: LauncherProps): ReactElement {
  // Undefined until the storage has answered.
  const [snapshot, setSnapshot] = useState<HomeSnapshot | null>();
  const [isSnapshotDrawn, setIsSnapshotDrawn] = useState(false);
  const [requestedRoute, setRequestedRoute] = useState<RootRoute | null>(null);
  const launch = useMemo(
    () => ({
      requestedRoute,
      clearRequestedRoute: () => setRequestedRoute(null),
      hideSnapshot: () => setSnapshot(null),
    }),
    [requestedRoute],
  );

  useEffect(() => void readHomeSnapshot(storage).then(setSnapshot), [storage]);
  useEffect(() => {
    if (!snapshot) return undefined;
    const frameId = requestAnimationFrame(() => setIsSnapshotDrawn(true));
    return () => cancelAnimationFrame(frameId);
  }, [snapshot]);

  return (
    <LaunchContext value={launch}>
      {(snapshot === null || isSnapshotDrawn) && children}
      {snapshot && (
        <SnapshotErrorBoundary>
          {/* A screen reader would lose its focus when the snapshot is hidden. */}
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <AppearanceProviders>
              <HomeSnapshotScreen snapshot={snapshot} onRequestRoute={setRequestedRoute} />
            </AppearanceProviders>
          </View>
        </SnapshotErrorBoundary>
      )}
    </LaunchContext>
  );
}
