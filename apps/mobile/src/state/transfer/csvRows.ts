import {
  calculateServingPurineMg,
  compareByDate,
  DEFAULT_TARGET_MG_DL,
  getRecipeYieldGrams,
  type DayLog,
  type FoodEntry,
  type LabResult,
  type LocalDate,
  type Medication,
  type Profile,
  type Recipe,
} from '@gout/domain';
import type { DiaryView } from '../diary/DiaryView';

const LIST_SEPARATOR = ', ';

/** The header of each column, in column order. */
export const CSV_HEADERS = {
  date: 'Date',
  type: 'Type',
  name: 'Name',
  amount: 'Amount',
  unit: 'Unit',
  grams: 'Weight (g)',
  purineMg: 'Purines (mg)',
  verdict: 'Verdict',
  valueMgDl: 'Uric acid (mg/dL)',
  flare: 'Flare',
  pain: 'Pain (0-10)',
  joints: 'Joints',
  meds: 'Medicines taken',
  warning: 'Early warning',
  warningSigns: 'Warning signs',
  waterGlasses: 'Water (glasses)',
  alcoholDrinks: 'Alcohol (drinks)',
  redMeat: 'Red meat',
  reminderTime: 'Reminder',
  ingredients: 'Ingredients',
};

export type CsvColumn = keyof typeof CSV_HEADERS;
export type CsvValue = string | number | boolean | null | undefined;
/** `date` is empty for a row that has none. */
type CsvRow = Partial<Record<CsvColumn, CsvValue>> & { date: LocalDate };

function createDayRow(dayLog: DayLog, medications: Medication[]): CsvRow {
  const { date, flare, warning, waterGlasses, alcoholDrinks, redMeat } = dayLog;
  const medicationNames = dayLog.meds.map(
    (medicationId) => medications.find(({ id }) => id === medicationId)?.customName ?? medicationId,
  );
  return {
    date,
    type: 'Day',
    flare,
    pain: flare ? dayLog.pain : null,
    joints: flare ? dayLog.joints.join(LIST_SEPARATOR) : null,
    meds: medicationNames.join(LIST_SEPARATOR),
    warning,
    warningSigns: warning ? dayLog.warningSigns.join(LIST_SEPARATOR) : null,
    waterGlasses,
    alcoholDrinks,
    redMeat,
  };
}

function createFoodRow({ date, unitKey, quantity, snapshot }: FoodEntry): CsvRow {
  return {
    date,
    type: 'Food',
    name: snapshot.name,
    amount: quantity,
    unit: unitKey,
    grams: Math.round(snapshot.grams * quantity * 100) / 100,
    purineMg: calculateServingPurineMg(snapshot.purineMgPer100g, snapshot.grams, quantity),
    verdict: snapshot.verdict,
    redMeat: snapshot.isRedMeat,
  };
}

function createLabRow({ date, enteredValue, enteredUnit, valueMgDl }: LabResult): CsvRow {
  return { date, type: 'Lab result', amount: enteredValue, unit: enteredUnit, valueMgDl };
}

/** Returns one row per dose change, or one undated row for a medication taken as needed. */
function createMedicationRows({ id, customName, doseHistory, reminderTime }: Medication): CsvRow[] {
  const row = { date: '', type: 'Medicine', name: customName ?? id, reminderTime };
  if (doseHistory.length === 0) return [row];
  return doseHistory.map(({ date, dailyDoseMg }) => ({
    ...row,
    date,
    amount: dailyDoseMg,
    unit: 'mg/day',
  }));
}

function createRecipeRow(recipe: Recipe): CsvRow {
  const ingredients = recipe.ingredients.map(({ foodId, grams }) => `${foodId} ${grams} g`);
  if (recipe.addedWaterGrams > 0) ingredients.push(`added water ${recipe.addedWaterGrams} g`);
  return {
    date: '',
    type: 'Recipe',
    name: recipe.name,
    amount: recipe.portionCount,
    unit: 'portion',
    grams: getRecipeYieldGrams(recipe),
    ingredients: ingredients.join(LIST_SEPARATOR),
  };
}

function createProfileRows({ targetMgDl, patientName }: Profile): CsvRow[] {
  const rows: CsvRow[] = [];
  if (patientName !== '') rows.push({ date: '', type: 'Patient', name: patientName });
  if (targetMgDl !== DEFAULT_TARGET_MG_DL) {
    rows.push({ date: '', type: 'Target', valueMgDl: targetMgDl });
  }
  return rows;
}

/** In ascending date order, undated rows first. */
export function listCsvRows(view: DiaryView): CsvRow[] {
  const medications = view.listMedications();
  return [
    ...view.listDayLogs().map((dayLog) => createDayRow(dayLog, medications)),
    ...view.listFoodEntries().map(createFoodRow),
    ...view.listLabResults().map(createLabRow),
    ...medications.flatMap(createMedicationRows),
    ...view.listRecipes().map(createRecipeRow),
    ...createProfileRows(view.getProfile()),
  ].sort(compareByDate);
}
