import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../routes';
import { useRecipeFoods } from '../../state/useRecipeFoods';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { FoodRow } from '../../ui/FoodRow';
import { Screen } from '../../ui/Screen';

export function RecipesScreen({ navigation, route }: StackScreenProps<'Recipes'>): ReactElement {
  const { t } = useTranslation();
  const foods = useRecipeFoods();
  const { logDate } = route.params;
  return (
    <Screen
      title={t('recipes.title')}
      footer={
        <Button
          icon="plus"
          label={t('recipes.newRecipe')}
          onPress={() => navigation.navigate('RecipeEditor', {})}
        />
      }
    >
      {foods.length === 0 ? (
        <EmptyState
          icon="chefHat"
          title={t('recipes.emptyTitle')}
          message={t('recipes.emptyMessage')}
        />
      ) : (
        <ListCard>
          {foods.map((food) => (
            <FoodRow
              key={food.id}
              food={food}
              onPress={({ id }) => navigation.navigate('FoodDetail', { foodId: id, logDate })}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
