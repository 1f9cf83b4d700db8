import { FOOD_CATEGORIES, type FoodCategory } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import type { IconName } from '../../ui/icons';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const MIN_TWO_COLUMN_WIDTH = 360;

const CATEGORY_ICONS: Record<FoodCategory, IconName> = {
  meat: 'beef',
  poultry: 'drumstick',
  fish: 'fish',
  shellfish: 'shrimp',
  vegetables: 'carrot',
  fruit: 'apple',
  dishes: 'cookingPot',
  soups: 'soup',
  fastFood: 'hamburger',
  drinks: 'cupSoda',
  alcohol: 'beer',
  dairyAndEggs: 'milk',
  grains: 'wheat',
  bakery: 'croissant',
  legumes: 'bean',
  mushroomsAndSeaweed: 'sprout',
  nuts: 'nut',
  processedMeat: 'ham',
  organMeat: 'utensils',
  sweets: 'cakeSlice',
  snacks: 'popcorn',
  condiments: 'amphora',
  supplements: 'pillBottle',
};

export function CategoryGrid({
  onPressCategory,
}: {
  onPressCategory(category: FoodCategory): void;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? '45%' : '100%';
  return (
    <View style={layout.wrappingRow}>
      {FOOD_CATEGORIES.map((category) => (
        <Touchable
          key={category}
          label={t(`food.categories.${category}`)}
          onPress={() => onPressCategory(category)}
          style={[styles.tile, { flexBasis, backgroundColor: colors.surface }]}
        >
          <Icon name={CATEGORY_ICONS[category]} color="primary" />
          <Text variant="secondaryLabel" style={layout.shrink}>
            {t(`food.categories.${category}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minHeight: TOUCH_TARGET.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
