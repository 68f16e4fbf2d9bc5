import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { StatusLabel } from './StatusLabel';

export function FieldError({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite">
      <StatusLabel icon={CircleAlert} label={message} tone="danger" />
    </View>
  );
}
