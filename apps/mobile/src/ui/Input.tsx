import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from './theme';
import { MAX_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET, TYPOGRAPHY } from './tokens';

export interface InputProps extends TextInputProps {
  /** The accessibility label. */
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  isInvalid = false,
  leading,
  trailing,
  style,
  ...props
}: InputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.controlBorder;
  const borderColor = isInvalid ? colors.high : validBorderColor;
  const outlineWidth = isFocused || isInvalid ? 1 : 0;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor, outlineColor: borderColor, outlineWidth },
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    outlineStyle: 'solid',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET.button - 2,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
