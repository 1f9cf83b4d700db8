import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  style,
}: ChipProps): ReactElement {
  const colors = useColors();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.controlBorder };
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, colorStyle, style]}
    >
      {icon && <Icon name={icon} color={foreground} size={20} />}
      <Text variant="secondaryLabel" color={foreground} isCentered style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
