import type {
  AlcoholType,
  FoodCategory,
  Ingredient,
  Language,
  Serving,
  Verdict,
} from '@gout/domain';

export const SOURCE_IDS = [
  'usda-2025',
  'usda-2023',
  'kaneko-2014',
  'nhc-2024',
  'cfct-2019',
] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

export interface Source {
  id: SourceId;
  /** A label for lists, such as `USDA 2025`. */
  shortName: string;
  citation: string;
  year: number;
}

/** `dry` is a grain or pulse before cooking; `dried` is dehydrated; `ready` is sold ready to eat. */
export const PREPARATIONS = [
  'raw',
  'cooked',
  'dry',
  'dried',
  'soaked',
  'canned',
  'cured',
  'ready',
] as const;
export type Preparation = (typeof PREPARATIONS)[number];

/** The part that a food plays in a meal. A food and its alternatives have the same role. */
export const MEAL_ROLES = [
  'protein',
  'coldCut',
  'mainDish',
  'handheld',
  'smallDish',
  'soup',
  'stock',
  'staple',
  'breakfast',
  'vegetable',
  'fruit',
  'snack',
  'dessert',
  'savorySpread',
  'sweetSpread',
  'sauce',
  'seasoning',
  'sweetener',
  'cookingIngredient',
  'drink',
  'socialDrink',
  'supplement',
] as const;
export type MealRole = (typeof MEAL_ROLES)[number];

export const ASIAN_CUISINES = [
  'chinese',
  'taiwanese',
  'cantonese',
  'japanese',
  'korean',
  'southeastAsian',
  'indian',
] as const;
export const CUISINES = [
  ...ASIAN_CUISINES,
  'american',
  'british',
  'french',
  'german',
  'spanish',
  'mexican',
  'latinAmerican',
  'italian',
  'mediterranean',
  'international',
] as const;
type Cuisine = (typeof CUISINES)[number];

export const PROTECTIVE_KINDS = ['cherries', 'coffee', 'lowFatDairy', 'vitaminC'] as const;
type ProtectiveKind = (typeof PROTECTIVE_KINDS)[number];

/** Ordered from most to least often eaten. */
export const FREQUENCIES = ['everyday', 'common', 'rare'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const RECIPE_ORIGINS = ['fndds', 'fcid', 'howToCook', 'waterContent', 'project'] as const;
export type RecipeOrigin = (typeof RECIPE_ORIGINS)[number];

export interface Measurement {
  sourceId: SourceId;
  publishedName: string;
  purineMgPer100g: number;
}

export type FoodValue =
  | { valueMethod: 'measured'; measurements: Measurement[] }
  | {
      valueMethod: 'calculated';
      ingredients: Ingredient[];
      yieldGrams: number;
      /** `user` marks a recipe from the diary; it never occurs in the catalog. */
      recipeOrigin: RecipeOrigin | 'user';
    }
  | { valueMethod: 'imputed'; similarFoodId: string }
  | { valueMethod: 'assumedZero' };

export type Food = FoodValue & {
  id: string;
  names: Record<Language, string>;
  aliases: Record<Language, string[]>;
  category: FoodCategory;
  cuisine?: Cuisine;
  mealRole: MealRole;
  frequency: Frequency;
  preparation: Preparation;
  purineMgPer100g: number;
  /** The table of the published figure. Null for `calculated` and `assumedZero` foods. */
  sourceId: SourceId | null;
  /** The first is the default serving; the last is always 1 `gram`. */
  servings: [Serving, ...Serving[]];
  fructoseFlag: boolean;
  alcoholFlag: boolean;
  alcoholType: AlcoholType;
  isRedMeat: boolean;
  isOrganMeat: boolean;
  protective: boolean;
  protectiveKind?: ProtectiveKind;
  verdict: Verdict;
};
