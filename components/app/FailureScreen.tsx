import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ThemeProvider } from '@/components/ui/ThemeProvider';

interface FailureScreenProps {
  title: string;
  message: string;
  cause: unknown;
  onRetry: () => void;
}

/** Stands in for the whole app, so it depends on none of the app's providers. */
export function FailureScreen({ title, message, cause, onRetry }: FailureScreenProps) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider scheme={scheme}>
      <Screen>
        <ScreenScrollView>
          <EmptyState icon={TriangleAlert} tone="warning" title={title} message={message}>
            <Button label="Retry" onPress={onRetry} />
          </EmptyState>
          <Text variant="small" font="medium" tone="muted" isCentered selectable numberOfLines={4}>
            {String(cause)}
          </Text>
        </ScreenScrollView>
      </Screen>
    </ThemeProvider>
  );
}
