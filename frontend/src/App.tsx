import type { ReactElement } from 'react';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { UiProviders } from './components/ui/UiProviders';
import { ServicesContext } from './contexts/ServicesContext';
import { SessionGate } from './navigation/SessionGate';
import type { Services } from './services/types';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <UiProviders>
        <ErrorBoundary>
          <SessionGate />
        </ErrorBoundary>
      </UiProviders>
    </ServicesContext>
  );
}
