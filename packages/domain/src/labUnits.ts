import { parseDecimal } from './decimal';
import { LAB_UNITS, type LabResult, type LabUnit } from './diary';

export const MIN_LAB_VALUE_MG_DL = 0.5;
export const MAX_LAB_VALUE_MG_DL = 20;
export const DEFAULT_TARGET_MG_DL = 6;
/** A valid value below this was probably entered with the wrong unit. */
const MIN_PLAUSIBLE_MG_DL = 2;

const UNITS_PER_MG_DL: Record<LabUnit, number> = {
  'mg/dL': 1,
  'umol/L': 59.48,
  'mmol/L': 0.05948,
  'mg/L': 10,
};

const FRACTION_DIGITS: Record<LabUnit, number> = {
  'mg/dL': 2,
  'umol/L': 0,
  'mmol/L': 3,
  'mg/L': 1,
};

const REGIONS_BY_UNIT: [LabUnit, string[]][] = [
  ['umol/L', ['CA', 'CH', 'CN', 'CZ', 'FI', 'GB', 'HU', 'IE', 'MO', 'MY', 'NO', 'SE', 'SG']],
  ['mmol/L', ['AU', 'DK', 'HK', 'NL', 'NZ', 'ZA']],
  ['mg/L', ['DZ', 'FR', 'MA']],
];

export type ParsedLabValue = { isValid: true; valueMgDl: number } | { isValid: false };

export function getDefaultLabUnit(regionCode: string | null): LabUnit {
  return REGIONS_BY_UNIT.find(([, regions]) => regions.includes(regionCode ?? ''))?.[0] ?? 'mg/dL';
}

export function parseLabValue(text: string, unit: LabUnit): ParsedLabValue {
  const parsed = parseDecimal(text);
  if (!parsed.isValid) return { isValid: false };
  const valueMgDl = parsed.value / UNITS_PER_MG_DL[unit];
  if (valueMgDl < MIN_LAB_VALUE_MG_DL || valueMgDl > MAX_LAB_VALUE_MG_DL) return { isValid: false };
  return { isValid: true, valueMgDl: Number(valueMgDl.toFixed(2)) };
}

/** Lists the units in which `text` is a plausible urate value. */
export function listPlausibleLabUnits(text: string): LabUnit[] {
  return LAB_UNITS.filter((unit) => {
    const parsed = parseLabValue(text, unit);
    return parsed.isValid && parsed.valueMgDl >= MIN_PLAUSIBLE_MG_DL;
  });
}

/** Rounds inwards, so that `parseLabValue` accepts both bounds. */
export function getLabValueRange(unit: LabUnit): { min: number; max: number } {
  // parseDecimal rejects a bound such as 1.189, which could contain a thousands separator.
  const scale = 10 ** Math.min(FRACTION_DIGITS[unit], 2);
  return {
    min: Math.ceil(MIN_LAB_VALUE_MG_DL * UNITS_PER_MG_DL[unit] * scale) / scale,
    max: Math.floor(MAX_LAB_VALUE_MG_DL * UNITS_PER_MG_DL[unit] * scale) / scale,
  };
}

/** Converts to `unit` and rounds to that unit's display precision. */
export function convertFromMgDl(valueMgDl: number, unit: LabUnit): number {
  return Number((valueMgDl * UNITS_PER_MG_DL[unit]).toFixed(FRACTION_DIGITS[unit]));
}

/** Returns the entered value unchanged when `unit` is the entered unit. */
export function getLabValueInUnit(labResult: LabResult, unit: LabUnit): number {
  if (labResult.enteredUnit === unit) return labResult.enteredValue;
  return convertFromMgDl(labResult.valueMgDl, unit);
}
