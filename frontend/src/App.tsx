import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { UiProviders } from './components/ui/UiProviders';
import { ServicesContext } from './contexts/ServicesContext';
import { SessionGate } from './navigation/SessionGate';
import type { Services } from './services/types';

interface AppProps {
  services: Services;
  /** Rendered after the navigators, with the theme and the services. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <UiProviders>
        <ErrorBoundary>
          <SessionGate />
        </ErrorBoundary>
        {children}
      </UiProviders>
    </ServicesContext>
  );
}
