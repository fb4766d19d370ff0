import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createDevicePorts } from './src/adapters/createDevicePorts';
import { registerTimerTask } from './src/adapters/registerTimerTask';
import { AppRoot } from './src/AppRoot';
import { createServices } from './src/services/createServices';

registerTimerTask();

// The services live outside React, because on Android the mesh outlives the activity.
const services = createServices(createDevicePorts());

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
