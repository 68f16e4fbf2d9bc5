import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './device';

const services = createDeviceServices({ weatherUrl: process.env.EXPO_PUBLIC_WEATHER_URL });

registerRootComponent(() => createElement(App, { services }));
