import { View } from 'react-native';

import { MAX_EYEBROW_FONT_SCALE } from '@/components/ui/Headers';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/tokens/layout';

interface FooterChipProps {
  icon?: IconComponent;
  text: string;
  label: string;
  isAccent?: boolean;
  onPress: () => void;
}

export function FooterChip({ icon, text, label, isAccent, onPress }: FooterChipProps) {
  const styles = useStyles();
  const tone = isAccent ? 'onAccent' : 'text';
  return (
    <Touchable label={label} onPress={onPress} style={[styles.target, !isAccent && styles.shrink]}>
      <View style={[styles.chip, isAccent && styles.accent]}>
        {icon && <Icon icon={icon} size="small" tone={tone} />}
        <Text
          variant="small"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_EYEBROW_FONT_SCALE}
          style={styles.shrink}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  shrink: { flexShrink: 1 },
  chip: {
    minHeight: SPACING.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  accent: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
