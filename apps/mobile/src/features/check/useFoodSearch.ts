import { listProtectiveFoods, matchesQuery, searchFoods, type Food } from '@gout/catalog';
import { useMemo } from 'react';
import { useLocale } from '../../i18n/LocaleProvider';
import { useRecipeFoods } from '../../state/useRecipeFoods';

interface FoodMatches {
  foods: Food[];
  isApproximate: boolean;
}

/** Searches the user's recipes and the catalog. Returns null when there is no query or filter. */
export function useFoodSearch(query: string, isProtectiveOnly: boolean): FoodMatches | null {
  const { language } = useLocale();
  const recipeFoods = useRecipeFoods();

  return useMemo(() => {
    if (query.trim() === '') {
      return isProtectiveOnly ? { foods: listProtectiveFoods(), isApproximate: false } : null;
    }
    const recipeResults = recipeFoods
      .filter((food) => matchesQuery(food.names[language], query))
      .map((food) => ({ food, isApproximate: false }));
    const results = [...recipeResults, ...searchFoods(query, language)];
    // Approximate results are listed only if there is no exact result.
    const isApproximate = results.every((result) => result.isApproximate);
    const foods = results
      .filter((result) => result.isApproximate === isApproximate)
      .map((result) => result.food)
      .filter((food) => food.protective || !isProtectiveOnly);
    return { foods, isApproximate };
  }, [query, isProtectiveOnly, language, recipeFoods]);
}
