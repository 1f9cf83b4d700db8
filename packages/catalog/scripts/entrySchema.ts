import { ALCOHOL_TYPES, FOOD_CATEGORIES, LANGUAGES, UNIT_KEYS } from '@gout/domain';
import { z } from 'zod';
import {
  CUISINES,
  FREQUENCIES,
  MEAL_ROLES,
  PREPARATIONS,
  PROTECTIVE_KINDS,
  RECIPE_ORIGINS,
  SOURCE_IDS,
} from '../src/food';

const VALUE_FIELDS = [
  'measurements',
  'similarFoodId',
  'recipe',
  'waterContent',
  'assumedZero',
] as const;

function hasBalancedParentheses(name: string): boolean {
  return !/[()（）]/.test(name.replace(/\([^()]*\)|（[^（）]*）/g, ''));
}

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be kebab case');
const gramsSchema = z.number().positive();
const waterPercentSchema = z.number().min(0).lt(100);
const everydayUnitSchema = z.enum(UNIT_KEYS).exclude(['gram']);

const nameSchema = z
  .string()
  .trim()
  .min(1)
  .refine(hasBalancedParentheses, {
    error: ({ input }) => `"${input}" has unbalanced parentheses; quote a name that has a comma`,
  });

const servingSchema = z.object({ unitKey: everydayUnitSchema, grams: gramsSchema });

const servingsSchema = z
  .partialRecord(everydayUnitSchema, gramsSchema)
  .refine((servings) => Object.keys(servings).length > 0, 'must have an everyday serving')
  .transform((servings): unknown =>
    Object.entries(servings).map(([unitKey, grams]) => ({ unitKey, grams })),
  )
  .pipe(z.tuple([servingSchema], servingSchema));

const measurementSchema = z
  .tuple([
    z.enum(SOURCE_IDS, { error: ({ input }) => `unknown sourceId "${input}"` }),
    z.string().min(1),
    z.number().nonnegative(),
  ])
  .transform(([sourceId, publishedName, purineMgPer100g]) => ({
    sourceId,
    publishedName,
    purineMgPer100g,
  }));

const recipeSchema = z
  .strictObject({
    origin: z.enum(RECIPE_ORIGINS).exclude(['waterContent']),
    reference: z.string().min(1).optional(),
    ingredients: z
      .record(idSchema, gramsSchema)
      .refine((ingredients) => Object.keys(ingredients).length > 0, 'must not be empty')
      .transform((ingredients) =>
        Object.entries(ingredients).map(([foodId, grams]) => ({ foodId, grams })),
      ),
    yieldGrams: gramsSchema.optional(),
  })
  .refine(
    ({ origin, reference }) => origin === 'project' || reference !== undefined,
    'reference is required unless origin is "project"',
  );

export const entrySchema = z
  .strictObject({
    id: idSchema,
    category: z.enum(FOOD_CATEGORIES),
    cuisine: z.enum(CUISINES).optional(),
    mealRole: z.enum(MEAL_ROLES),
    preparation: z.enum(PREPARATIONS),
    frequency: z.enum(FREQUENCIES),
    names: z.record(z.enum(LANGUAGES), z.tuple([nameSchema], nameSchema)),
    servings: servingsSchema,
    fructoseFlag: z.boolean().default(false),
    alcoholType: z.enum(ALCOHOL_TYPES).default('none'),
    protectiveKind: z.enum(PROTECTIVE_KINDS).optional(),
    isRedMeat: z.boolean().optional(),
    isOrganMeat: z.boolean().optional(),
    measurements: z.array(measurementSchema).min(1).optional(),
    similarFoodId: idSchema.optional(),
    recipe: recipeSchema.optional(),
    waterContent: z
      .strictObject({
        foodId: idSchema,
        fromPercent: waterPercentSchema,
        toPercent: waterPercentSchema,
        reference: z.string().min(1),
      })
      .optional(),
    assumedZero: z.literal(true).optional(),
  })
  .refine(
    (entry) => VALUE_FIELDS.filter((field) => entry[field] !== undefined).length === 1,
    `must have exactly one of ${VALUE_FIELDS.join(', ')}`,
  );

export type Entry = z.infer<typeof entrySchema> & { filePath: string };

export interface CatalogError {
  filePath: string;
  /** Absent if the error concerns the whole file. */
  id?: string;
  message: string;
}

export function createEntryError({ filePath, id }: Entry, message: string): CatalogError {
  return { filePath, id, message };
}
