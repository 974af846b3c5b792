import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createPhoneAdapters } from './src/platform/createPhoneAdapters';
import { createServices } from './src/services/createServices';

const services = createServices(createPhoneAdapters());

registerRootComponent(() => createElement(App, { services }));
