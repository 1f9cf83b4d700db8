import type { FoodCategory, UnitKey } from './food';
import type { LocalDate } from './localDate';
import type { AlcoholType, Verdict } from './verdict';

/** The user-editable fields of a day. Each is stored and synchronized as its own record. */
export interface DayLogFields {
  flare: boolean;
  /** 0 to 10. Stored but ignored while `flare` is false. */
  pain: number | null;
  /** Joint ids. Stored but ignored while `flare` is false. */
  joints: string[];
  /** Ids of the medications taken. */
  meds: string[];
  warning: boolean;
  /** Stored but ignored while `warning` is false. */
  warningSigns: string[];
  /** Null until the user records it. */
  waterGlasses: number | null;
  alcoholDrinks: number;
  redMeat: boolean;
  nothingToReport: boolean;
}

export interface DayLog extends DayLogFields {
  date: LocalDate;
  updatedAt: number;
  deleted: boolean;
}

export const EMPTY_DAY_LOG_FIELDS: DayLogFields = {
  flare: false,
  pain: null,
  joints: [],
  meds: [],
  warning: false,
  warningSigns: [],
  waterGlasses: null,
  alcoholDrinks: 0,
  redMeat: false,
  nothingToReport: false,
};

/** The food as it was when logged, so that catalog and recipe edits never change a past day. */
export interface FoodSnapshot {
  name: string;
  /** Weight of one unit. */
  grams: number;
  purineMgPer100g: number;
  verdict: Verdict;
  category: FoodCategory;
  fructoseFlag: boolean;
  alcoholType: AlcoholType;
  isRedMeat: boolean;
}

export interface FoodEntry {
  id: string;
  date: LocalDate;
  foodId: string;
  unitKey: UnitKey;
  quantity: number;
  createdAt: number;
  snapshot: FoodSnapshot;
}

export const LAB_UNITS = ['mg/dL', 'umol/L', 'mmol/L', 'mg/L'] as const;
export type LabUnit = (typeof LAB_UNITS)[number];

export interface LabResult {
  id: string;
  date: LocalDate;
  /** Rounded to two decimals. */
  valueMgDl: number;
  enteredValue: number;
  enteredUnit: LabUnit;
  /** Orders the results of one date. A result without it comes first. */
  createdAt?: number;
}

export interface DoseChange {
  date: LocalDate;
  /** 0 means that the medication was stopped on `date`. */
  dailyDoseMg: number;
}

export interface Medication {
  /** A built-in medication id such as `allopurinol`, or a UUID when `customName` is set. */
  id: string;
  customName: string | null;
  /** In ascending date order. Empty for a medication taken only as needed. */
  doseHistory: DoseChange[];
  /** Local time as `HH:mm`. */
  reminderTime: string | null;
}

export interface Ingredient {
  foodId: string;
  grams: number;
}

export interface Recipe {
  id: string;
  name: string;
  ingredients: Ingredient[];
  addedWaterGrams: number;
  /** When set, replaces the sum of `ingredients` and `addedWaterGrams` as the yield. */
  finishedGrams: number | null;
  portionCount: number;
}

/** Personal values that are part of the diary. Each field is its own record. */
export interface Profile {
  targetMgDl: number;
  patientName: string;
}
