import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from './src/App';
import { createProductionServices } from './src/services/createProductionServices';

const services = createProductionServices();

function ProductionApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
