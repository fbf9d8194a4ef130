import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from './src/App';
import { defineNotificationTask } from './src/data/notifications/backgroundSync';
import { createProductionServices } from './src/services/createProductionServices';

const services = createProductionServices();

// At module scope, because a background launch runs this file without rendering the app.
defineNotificationTask(services);

function ProductionApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
