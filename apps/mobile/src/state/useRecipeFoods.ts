import { createRecipeFood, findFood, type Food } from '@gout/catalog';
import { useMemo } from 'react';
import { useDiaryView } from './useDiary';

/** The user's recipes as foods. A recipe with an ingredient from a newer catalog is left out. */
export function useRecipeFoods(): Food[] {
  const recipes = useDiaryView((view) => view.listRecipes());
  return useMemo(
    () =>
      recipes
        .filter((recipe) => recipe.ingredients.every(({ foodId }) => findFood(foodId)))
        .sort((left, right) => left.name.localeCompare(right.name))
        .map(createRecipeFood),
    [recipes],
  );
}

/** Returns a lookup over the catalog and the user's recipes. */
export function useFindFood(): (foodId: string) => Food | undefined {
  const recipeFoods = useRecipeFoods();
  return (foodId) => findFood(foodId) ?? recipeFoods.find(({ id }) => id === foodId);
}
