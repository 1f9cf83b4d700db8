import type { Scenario } from '../scenario';

export const CHECK_SCENARIOS: Scenario[] = [
  { name: 'onboarding', query: '' },
  { name: 'check' },
  {
    name: 'check-results',
    openScreen: (driver) => driver.searchFood(driver.language.startsWith('zh') ? '豆' : 'sa'),
  },
  { name: 'check-typo', openScreen: (driver) => driver.searchFood('asparagsu') },
  { name: 'check-no-match', openScreen: (driver) => driver.searchFood('qxzvw') },
  {
    name: 'check-category',
    openScreen: (driver, t) => driver.pressControl(t('food.categories.shellfish')),
  },
  { name: 'food-protective', openScreen: (driver) => driver.openFood('cherries') },
  { name: 'food-measured', openScreen: (driver) => driver.openFood('sardine-raw') },
  { name: 'food-imputed', openScreen: (driver) => driver.openFood('coffee') },
  { name: 'food-calculated', openScreen: (driver) => driver.openFood('hummus') },
  { name: 'food-alcohol', openScreen: (driver) => driver.openFood('beer') },
  { name: 'recipes-empty', openScreen: (driver, t) => driver.pressControl(t('recipes.title')) },
  {
    name: 'recipes-editor',
    async openScreen(driver, t) {
      await driver.pressControl(t('recipes.title'));
      await driver.pressControl(t('recipes.newRecipe'));
      for (const foodId of ['lentils-dry', 'tomato']) {
        await driver.pressControl(t('recipes.addIngredient'));
        await driver.openFood(foodId);
      }
    },
  },
];
