import type { ErrorBoundaryProps } from 'expo-router';

import { AppProviders } from '@/components/app/AppProviders';
import { FailureScreen } from '@/components/app/FailureScreen';
import { RootStack } from '@/components/app/RootStack';
import { useStartup } from '@/components/app/useStartup';

// A screen that a link or a notification opens has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Termbell ran into a problem. Everything you saved is still on this phone."
      cause={error}
      onRetry={() => void retry()}
    />
  );
}

export default function RootLayout() {
  const startup = useStartup();

  // The splash screen stays up meanwhile.
  if (startup.status === 'loading') return null;

  if (startup.status === 'failed') {
    return (
      <FailureScreen
        title="Couldn’t open your timetables"
        message="Nothing has been deleted. Check that your phone has free storage, then try again."
        cause={startup.cause}
        onRetry={startup.retry}
      />
    );
  }

  return (
    <AppProviders data={startup.data}>
      <RootStack />
    </AppProviders>
  );
}
