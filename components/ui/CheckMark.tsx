import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { RADII } from '@/tokens/layout';

import { Icon } from './Icon';
import { createStyles } from './theme';

/** The mark of a radio or checkbox control. The control around it carries the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size="small" tone="onAccent" />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
}));
