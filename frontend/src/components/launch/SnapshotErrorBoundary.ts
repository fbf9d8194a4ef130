import { Component, type ReactNode } from 'react';

interface SnapshotErrorBoundaryState {
  hasError: boolean;
}

/** Renders nothing in place of a snapshot that fails to render, so that the app still starts and replaces it. */
export class SnapshotErrorBoundary extends Component<{ children: ReactNode }, SnapshotErrorBoundaryState> {
  override state: SnapshotErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): SnapshotErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}
