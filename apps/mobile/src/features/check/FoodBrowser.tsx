import type { Food } from '@gout/catalog';
import type { LocalDate } from '@gout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStackNavigation } from '../../routes';
import { useSetting } from '../../state/useAppStores';
import { useFindFood } from '../../state/useRecipeFoods';
import { ListCard } from '../../ui/Card';
import { FoodRow } from '../../ui/FoodRow';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/tokens';
import { CategoryGrid } from './CategoryGrid';

interface FoodBrowserProps {
  logDate?: LocalDate;
  onPressFood(food: Food): void;
}

/** The content of Check before the user types. */
export function FoodBrowser({ logDate, onPressFood }: FoodBrowserProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const findFood = useFindFood();
  const recentFoods = useSetting('recentFoodIds').flatMap((foodId) => findFood(foodId) ?? []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {recentFoods.length > 0 && (
        <Section title={t('check.recent')}>
          <ListCard>
            {recentFoods.map((food) => (
              <FoodRow key={food.id} food={food} onPress={onPressFood} />
            ))}
          </ListCard>
        </Section>
      )}
      <ListCard>
        <ListRow
          icon="chefHat"
          title={t('recipes.title')}
          subtitle={t('recipes.subtitle')}
          onPress={() => navigation.navigate('Recipes', { logDate })}
        />
      </ListCard>
      <Section title={t('check.categories')}>
        <CategoryGrid
          onPressCategory={(category) => navigation.navigate('FoodCategory', { category, logDate })}
        />
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, paddingBottom: SPACING.xl } });
