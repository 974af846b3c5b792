import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createPhoneAdapters } from './src/platform/createPhoneAdapters';
import { createServices } from './src/services/createServices';

const services = createServices(createPhoneAdapters());

// The system can start the app for this task alone, without its screens.
services.backgroundRefresh.defineTask(services.openLibrary);

registerRootComponent(() => createElement(App, { services }));
