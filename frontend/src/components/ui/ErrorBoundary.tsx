import { Component, type ContextType, type ReactNode } from 'react';
import { ServicesContext } from '../../contexts/ServicesContext';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Place it above the navigator: recovering mounts `children` again, which returns to the first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  static override contextType = ServicesContext;

  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    const services = this.context as ContextType<typeof ServicesContext>;
    services?.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen title="Rolelight">
        <EmptyState
          illustration="error"
          title="Something went wrong"
          message="Your profile and the changes you saved are safe."
          action={{ label: 'Back to start', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
