import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View, type AccessibilityProps } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { COLORS, SPACING, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
}

interface ListRowProps extends RowContent, AccessibilityProps {
  onPress(): void;
  /** Defaults to a chevron. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  onPress,
  accessory = <Icon name="chevronRight" size={20} />,
  isDestructive = false,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[layout.row, styles.row]}
      {...accessibilityProps}
    >
      {icon && <Icon name={icon} color={isDestructive ? 'high' : 'primary'} />}
      <View style={layout.fill}>
        <Text variant="label" color={isDestructive ? 'high' : 'text'}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {accessory}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, so the switch itself takes neither touches nor focus. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={value}
            trackColor={{ false: colors.controlBorder, true: colors.primary }}
            ios_backgroundColor={colors.controlBorder}
            thumbColor={COLORS.light.surface}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  switch: { pointerEvents: 'none' },
});
