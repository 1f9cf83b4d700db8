/** Ordered from mildest to most severe. */
export const VERDICTS = ['safe', 'moderate', 'high'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const ALCOHOL_TYPES = ['none', 'beer', 'spirits', 'wine', 'other'] as const;
export type AlcoholType = (typeof ALCOHOL_TYPES)[number];

export const MODERATE_MIN_MG_PER_100G = 100;
export const MODERATE_MAX_MG_PER_100G = 200;

export interface VerdictInput {
  purineMgPer100g: number;
  fructoseFlag: boolean;
  alcoholType: AlcoholType;
}

export type VerdictReason = 'purines' | 'beerOrSpirits' | 'otherAlcohol' | 'fructose';

const MINIMUM_VERDICT_BY_ALCOHOL_TYPE: Record<AlcoholType, Verdict> = {
  none: 'safe',
  wine: 'moderate',
  other: 'moderate',
  beer: 'high',
  spirits: 'high',
};

/** Returns a negative number if `left` is milder than `right`, 0 if they are equal. */
export function compareVerdicts(left: Verdict, right: Verdict): number {
  return VERDICTS.indexOf(left) - VERDICTS.indexOf(right);
}

export function getMaxVerdict(left: Verdict, right: Verdict): Verdict {
  return compareVerdicts(left, right) >= 0 ? left : right;
}

export function raiseVerdict(verdict: Verdict): Verdict {
  return verdict === 'safe' ? 'moderate' : 'high';
}

export function getPurineVerdict(purineMgPer100g: number): Verdict {
  if (!Number.isFinite(purineMgPer100g) || purineMgPer100g < 0) {
    throw new RangeError(`purineMgPer100g must be 0 or greater, received ${purineMgPer100g}`);
  }
  if (purineMgPer100g < MODERATE_MIN_MG_PER_100G) return 'safe';
  return purineMgPer100g <= MODERATE_MAX_MG_PER_100G ? 'moderate' : 'high';
}

export function getVerdict({ purineMgPer100g, fructoseFlag, alcoholType }: VerdictInput): Verdict {
  const verdict = getMaxVerdict(
    getPurineVerdict(purineMgPer100g),
    MINIMUM_VERDICT_BY_ALCOHOL_TYPE[alcoholType],
  );
  return fructoseFlag ? raiseVerdict(verdict) : verdict;
}

/** Returns the last rule that changed the verdict of `input`. */
export function getVerdictReason(input: VerdictInput): VerdictReason {
  const verdict = getVerdict(input);
  if (verdict === getPurineVerdict(input.purineMgPer100g)) return 'purines';
  if (verdict !== MINIMUM_VERDICT_BY_ALCOHOL_TYPE[input.alcoholType]) return 'fructose';
  return verdict === 'high' ? 'beerOrSpirits' : 'otherAlcohol';
}

/** Rounds to an integer, or to one decimal where the integer would have another verdict. */
export function roundPurineMgPer100g(purineMgPer100g: number): number {
  const rounded = Math.round(purineMgPer100g);
  if (getPurineVerdict(rounded) === getPurineVerdict(purineMgPer100g)) return rounded;
  const oneDecimal = Math.round(purineMgPer100g * 10) / 10;
  return purineMgPer100g < rounded
    ? Math.min(oneDecimal, rounded - 0.1)
    : Math.max(oneDecimal, rounded + 0.1);
}
