import type { ReactElement } from 'react';
import { ServicesContext } from './contexts/ServicesContext';
import type { Services } from './services/types';

export function App({ services }: { services: Services }): ReactElement {
  return <ServicesContext value={services} />;
}
