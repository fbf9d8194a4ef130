import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from './src/App';
import { runBackgroundCheck } from './src/data/notifications/backgroundSync';
import { Launcher } from './src/Launcher';
import { createProductionServices } from './src/services/createProductionServices';
import { backgroundTask } from './src/services/notifications/backgroundTask';
import type { Services } from './src/services/types';

let services: Services | undefined;

// Created on first use, so that the Home snapshot does not wait for Sentry and Firebase.
function getServices(): Services {
  services ??= createProductionServices();
  return services;
}

// At module scope, because a background launch runs this file without rendering the app.
backgroundTask.define(() => runBackgroundCheck(getServices()));

function ProductionApp(): ReactElement {
  return <App services={getServices()} />;
}

function ProductionRoot(): ReactElement {
  return (
    <Launcher storage={AsyncStorage}>
      <ProductionApp />
    </Launcher>
  );
}

registerRootComponent(ProductionRoot);
