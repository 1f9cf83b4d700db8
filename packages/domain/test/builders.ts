import { EMPTY_DAY_LOG_FIELDS } from '../src';

let idCounter = 0;

function createId(prefix) {
  idCounter += 1;
  return `${prefix}-${idCounter}`;
}

export function buildDayLog(date, fields = {}) {
  return { ...EMPTY_DAY_LOG_FIELDS, date, updatedAt: 1, deleted: false, ...fields };
}

export function buildFlareLog(date, fields = {}) {
  return buildDayLog(date, { flare: true, ...fields });
}

export function buildFoodEntry(date, { snapshot = {}, ...fields } = {}) {
  return {
    id: createId('entry'),
    date,
    foodId: 'test-food',
    unitKey: 'portion',
    quantity: 1,
    createdAt: idCounter,
    ...fields,
    snapshot: {
      name: 'Test food',
      grams: 100,
      purineMgPer100g: 50,
      verdict: 'safe',
      category: 'vegetables',
      fructoseFlag: false,
      alcoholType: 'none',
      isRedMeat: false,
      ...snapshot,
    },
  };
}

export function buildLabResult(date, valueMgDl, fields = {}) {
  const id = createId('lab');
  return { id, date, valueMgDl, enteredValue: valueMgDl, enteredUnit: 'mg/dL', ...fields };
}

export function buildMedication(id, fields = {}) {
  return { id, customName: null, doseHistory: [], reminderTime: null, ...fields };
}

export function buildRecipe(fields = {}) {
  return {
    id: createId('recipe'),
    name: 'Tomato stew',
    ingredients: [{ foodId: 'tomato', grams: 400 }],
    addedWaterGrams: 0,
    finishedGrams: null,
    portionCount: 2,
    ...fields,
  };
}
