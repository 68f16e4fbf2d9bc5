import { useLocalSearchParams } from 'expo-router';

import { ImportScreen } from '@/components/transfer/ImportScreen';

export default function ImportRoute() {
  const requestId = String(useLocalSearchParams().request);
  return <ImportScreen key={requestId} requestId={requestId} />;
}
