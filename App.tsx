import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Services } from '@/core/services';
import { ServicesContext } from '@/core/services/context';

const routes = require.context('./app');

// The first screen hides it.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
