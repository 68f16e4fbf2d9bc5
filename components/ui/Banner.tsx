import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { RADII, SPACING } from '@/tokens/layout';

import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createStyles, useColors } from './theme';

const TONE_ICONS = {
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  tone?: keyof typeof TONE_ICONS;
  icon?: IconComponent;
  title: string;
  message?: string | null;
  action?: Action;
}

export function Banner({ tone = 'accent', icon, title, message, action }: BannerProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      style={[
        styles.banner,
        action && styles.withAction,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} tone={tone} />
      <View style={styles.body}>
        <View
          accessible
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          style={styles.text}
        >
          <Text variant="label" tone={tone}>
            {title}
          </Text>
          {message ? <Text variant="caption">{message}</Text> : null}
        </View>
        {action && <Button {...action} variant="link" size="small" />}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  withAction: { paddingBottom: SPACING.xxs },
  body: { flex: 1 },
  // Lines up with the label of the link button under it.
  text: { gap: SPACING.xxs, paddingLeft: SPACING.xs },
}));
