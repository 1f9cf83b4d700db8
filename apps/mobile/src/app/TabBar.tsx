import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { TabParams } from '../routes';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/icons';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { RADIUS, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Check: 'search',
  Log: 'notebookPen',
  Insights: 'lightbulb',
  Labs: 'flaskConical',
  Settings: 'settings',
};

/** iOS has no trait for `tab`, so VoiceOver would not announce it as a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Unlike the default bar, it grows with the text size and marks the selected tab with a shape. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    paddingBottom: insets.bottom,
  };
  return (
    <View testID="tabBar" role="tablist" style={[styles.bar, barStyle]}>
      {(state.routeNames as (keyof TabParams)[]).map((name, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.primaryTint : colors.surface },
              ]}
            >
              <Icon name={TAB_ICONS[name]} color={color} />
            </View>
            <Text
              variant="tabLabel"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs / 2, paddingVertical: SPACING.sm },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
});
