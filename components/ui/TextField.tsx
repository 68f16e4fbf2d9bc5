import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/tokens/layout';
import { FONT_FAMILIES, TEXT_STYLES } from '@/tokens/typography';

import { FieldError } from './FieldError';
import { Icon, type IconComponent } from './Icon';
import { Section } from './Section';
import { createStyles, useColors, useScheme } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  label: string;
  /** Leaves the label to screen readers, where an icon and a placeholder name the field. */
  isLabelHidden?: boolean;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  error?: string;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, icon, leading, trailing, error, onBlur, ...inputProps } = props;
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Section title={isLabelHidden ? undefined : label}>
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} tone="muted" />
          </View>
        )}
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            !inputProps.value && styles.empty,
            inputProps.multiline && styles.multiline,
          ]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  icon: { paddingLeft: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.field,
    padding: SPACING.md,
    color: colors.text,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TEXT_STYLES.body.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Keeps a placeholder from reading as a value.
  empty: { fontFamily: FONT_FAMILIES.medium },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
