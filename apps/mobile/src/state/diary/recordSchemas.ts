import {
  ALCOHOL_TYPES,
  FOOD_CATEGORIES,
  isLocalDate,
  LAB_UNITS,
  MAX_ALCOHOL_DRINKS,
  MAX_LAB_VALUE_MG_DL,
  MAX_PAIN,
  MAX_WATER_GLASSES,
  MIN_LAB_VALUE_MG_DL,
  UNIT_KEYS,
  VERDICTS,
  type DayLogFields,
  type FoodEntry,
  type LabResult,
  type LocalDate,
  type Medication,
  type Profile,
  type Recipe,
} from '@gout/domain';
import type { DiaryRecord } from '@gout/protocol';
import { z } from 'zod';

/** Record types that store a whole object under the key `<type>/<id>`. */
export interface EntityByType {
  foodEntry: FoodEntry;
  labResult: LabResult;
  medication: Medication;
  recipe: Recipe;
}
export type EntityType = keyof EntityByType;

type Schemas<Shape> = { [Key in keyof Shape]: z.ZodType<Shape[Key]> };

const dateSchema = z.iso.date();
const urateSchema = z.number().min(MIN_LAB_VALUE_MG_DL).max(MAX_LAB_VALUE_MG_DL);

const DAY_LOG_SCHEMAS: Schemas<DayLogFields> = {
  flare: z.boolean(),
  pain: z.int().min(0).max(MAX_PAIN).nullable(),
  joints: z.array(z.string()),
  meds: z.array(z.string()),
  warning: z.boolean(),
  warningSigns: z.array(z.string()),
  waterGlasses: z.int().min(0).max(MAX_WATER_GLASSES).nullable(),
  alcoholDrinks: z.int().min(0).max(MAX_ALCOHOL_DRINKS),
  redMeat: z.boolean(),
  nothingToReport: z.boolean(),
};

const PROFILE_SCHEMAS: Schemas<Profile> = { targetMgDl: urateSchema, patientName: z.string() };

const ENTITY_SCHEMAS: Schemas<EntityByType> = {
  foodEntry: z.object({
    id: z.string(),
    date: dateSchema,
    foodId: z.string(),
    unitKey: z.enum(UNIT_KEYS),
    quantity: z.number().positive(),
    createdAt: z.int(),
    snapshot: z.object({
      name: z.string(),
      grams: z.number().positive(),
      purineMgPer100g: z.number().nonnegative(),
      verdict: z.enum(VERDICTS),
      category: z.enum(FOOD_CATEGORIES),
      fructoseFlag: z.boolean(),
      alcoholType: z.enum(ALCOHOL_TYPES),
      isRedMeat: z.boolean(),
    }),
  }),
  labResult: z.object({
    id: z.string(),
    date: dateSchema,
    valueMgDl: urateSchema,
    enteredValue: z.number().positive(),
    enteredUnit: z.enum(LAB_UNITS),
    createdAt: z.int().optional(),
  }),
  medication: z.object({
    id: z.string(),
    customName: z.string().nullable(),
    doseHistory: z.array(z.object({ date: dateSchema, dailyDoseMg: z.number().nonnegative() })),
    reminderTime: z.iso.time({ precision: -1 }).nullable(),
  }),
  recipe: z.object({
    id: z.string(),
    name: z.string(),
    ingredients: z.array(z.object({ foodId: z.string(), grams: z.number().positive() })).min(1),
    addedWaterGrams: z.number().nonnegative(),
    finishedGrams: z.number().positive().nullable(),
    portionCount: z.int().positive(),
  }),
};

function findSchema(schemas: Record<string, z.ZodType>, name: string): z.ZodType | undefined {
  return Object.hasOwn(schemas, name) ? schemas[name] : undefined;
}

/** `unknown` is a record type or field of a newer app version, which is kept but not displayed. */
export type RecordValidity = 'valid' | 'invalid' | 'unknown';

export function validateRecord({ key, value }: Pick<DiaryRecord, 'key' | 'value'>): RecordValidity {
  const [type = '', id = '', field = ''] = key.split('/');
  let schema = findSchema(ENTITY_SCHEMAS, type);
  let isKeyValid = field === '' && key === `${type}/${(value as { id?: string } | null)?.id}`;
  if (type === 'dayLog') {
    schema = findSchema(DAY_LOG_SCHEMAS, field);
    isKeyValid = isLocalDate(id) && key === `dayLog/${id}/${field}`;
  } else if (type === 'profile') {
    schema = findSchema(PROFILE_SCHEMAS, id);
    isKeyValid = key === `profile/${id}`;
  }
  if (schema === undefined) return 'unknown';
  return isKeyValid && schema.safeParse(value).success ? 'valid' : 'invalid';
}

/** Returns the day of a valid, live day log field or food entry, and null for any other record. */
export function getRecordDate(record: DiaryRecord): LocalDate | null {
  if (record.deleted || validateRecord(record) !== 'valid') return null;
  const [type, id = null] = record.key.split('/');
  if (type === 'foodEntry') return (record.value as FoodEntry).date;
  return type === 'dayLog' ? id : null;
}
