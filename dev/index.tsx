import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { use } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/core/services';

import { startPreview } from './browser/startPreview';
import { createFixedWeatherSource } from './fixedWeatherSource';

async function createServices(): Promise<Services> {
  if (Platform.OS === 'web') return startPreview();
  // Imported late, because several native modules throw when a browser loads them.
  const { createDeviceServices } = await import('@/device');
  const services = createDeviceServices({ weatherUrl: undefined });
  return { ...services, weatherSource: createFixedWeatherSource(services.clock) };
}

const pendingServices = createServices();

function DevelopmentApp() {
  return <App services={use(pendingServices)} />;
}

registerRootComponent(DevelopmentApp);
