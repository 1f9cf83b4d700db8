import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { RADIUS, SPACING, TOUCH_TARGET, type ColorName } from './tokens';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  plain: { foreground: 'primary' },
  destructive: { foreground: 'high' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows only `icon`; `label` remains the accessibility label. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isIconOnly = false,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      {!isIconOnly && (
        <Text variant="label" color={foreground} isCentered style={layout.shrink}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET.button,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
