import { searchFoods, type Food } from '@gout/catalog';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import type { StackScreenProps } from '../../routes';
import { FoodSearchField } from '../../ui/FoodSearchField';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SearchResults } from '../../ui/SearchResults';

export function IngredientPickerScreen({
  navigation,
  route,
}: StackScreenProps<'IngredientPicker'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const [query, setQuery] = useState('');
  const results = useMemo(() => searchFoods(query, language), [query, language]);
  const foods = useMemo(() => results.map(({ food }) => food), [results]);

  function addIngredient(food: Food): void {
    const foodIds = [...new Set([...route.params.foodIds, food.id])];
    navigation.popTo('RecipeEditor', { foodIds }, { merge: true });
  }

  return (
    <Screen title={t('recipes.addIngredient')} isScrollable={false}>
      <FoodSearchField autoFocus onChangeQuery={setQuery} />
      {query.trim() === '' ? (
        <Notice message={t('recipes.pickerHint')} />
      ) : (
        <SearchResults
          query={query}
          foods={foods}
          isApproximate={results.some((result) => result.isApproximate)}
          onPressFood={addIngredient}
        />
      )}
    </Screen>
  );
}
