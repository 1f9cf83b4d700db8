import { findAlternatives, type Food } from '@gout/catalog';
import type { LocalDate } from '@gout/domain';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { useStackNavigation, type StackScreenProps } from '../../routes';
import { useAppStores } from '../../state/useAppStores';
import { useFindFood } from '../../state/useRecipeFoods';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { FoodRow } from '../../ui/FoodRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { ServingPicker } from '../../ui/ServingPicker';
import { Heading } from '../../ui/Text';
import { useServingSelection } from '../../ui/useServingSelection';
import { AddFoodButton } from './AddFoodButton';
import { FoodNotes } from './FoodNotes';
import { PurineContributions } from './PurineContributions';
import { ValueSource } from './ValueSource';
import { VerdictSummary } from './VerdictSummary';

const MAX_RECENT_FOOD_COUNT = 5;

function FoodDetail({ food, logDate }: { food: Food; logDate?: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const navigation = useStackNavigation();
  const { settings } = useAppStores();
  const selection = useServingSelection(food.servings[0]);
  const alternatives = useMemo(() => findAlternatives(food), [food]);
  const isUserRecipe = food.valueMethod === 'calculated' && food.recipeOrigin === 'user';

  useEffect(() => {
    settings.setState(({ recentFoodIds }) => ({
      recentFoodIds: [...new Set([food.id, ...recentFoodIds])].slice(0, MAX_RECENT_FOOD_COUNT),
    }));
  }, [food.id, settings]);

  return (
    <Screen
      title={t(isUserRecipe ? 'recipes.title' : `food.categories.${food.category}`)}
      footer={<AddFoodButton food={food} selection={selection} logDate={logDate} />}
    >
      <Heading variant="title">{food.names[language]}</Heading>
      <VerdictSummary food={food} />
      <ServingPicker
        servings={food.servings}
        category={food.category}
        purineMgPer100g={food.purineMgPer100g}
        selection={selection}
      />
      {isUserRecipe && (
        <Button
          variant="secondary"
          icon="pencil"
          label={t('recipes.editRecipe')}
          onPress={() => navigation.navigate('RecipeEditor', { recipeId: food.id })}
        />
      )}
      {alternatives.length > 0 && (
        <Section title={t('check.alternatives')}>
          <ListCard>
            {alternatives.map((alternative) => (
              <FoodRow
                key={alternative.id}
                food={alternative}
                onPress={({ id }) => navigation.push('FoodDetail', { foodId: id, logDate })}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <PurineContributions food={food} />
      <ValueSource food={food} />
      <FoodNotes />
    </Screen>
  );
}

export function FoodDetailScreen({
  navigation,
  route,
}: StackScreenProps<'FoodDetail'>): ReactElement {
  const { t } = useTranslation();
  const findFood = useFindFood();
  const food = findFood(route.params.foodId);
  if (food === undefined) {
    return (
      <Screen footer={<Button label={t('common.back')} onPress={navigation.goBack} />}>
        <EmptyState icon="searchX" title={t('check.missingFood')} />
      </Screen>
    );
  }
  // Editing a recipe changes its portion weight, which must reset the selected serving.
  return (
    <FoodDetail
      key={`${food.id}/${food.servings[0].grams}`}
      food={food}
      logDate={route.params.logDate}
    />
  );
}
