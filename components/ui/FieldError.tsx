import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { StatusLabel } from './StatusLabel';

export function FieldError({ message }: { message?: string | null }) {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite">
      <StatusLabel icon={CircleAlert} label={message} tone="danger" />
    </View>
  );
}
