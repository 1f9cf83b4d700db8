import type { FactorWindow } from './triggerWindows';

type Observation = Pick<FactorWindow, 'stratumKey' | 'isExposed' | 'isOnset'>;

/** The margins of one stratum's 2 × 2 table. */
interface Stratum {
  windowCount: number;
  exposedCount: number;
  onsetCount: number;
}

/** The element at index k is P(X = k). */
type Distribution = number[];

function countStrata(observations: Observation[]): Stratum[] {
  const strata = new Map<string, Stratum>();
  for (const { stratumKey, isExposed, isOnset } of observations) {
    const stratum = strata.get(stratumKey) ?? { windowCount: 0, exposedCount: 0, onsetCount: 0 };
    stratum.windowCount += 1;
    if (isExposed) stratum.exposedCount += 1;
    if (isOnset) stratum.onsetCount += 1;
    strata.set(stratumKey, stratum);
  }
  return [...strata.values()];
}

/** A stratum has at most 90 windows, so the result is far below the range of a double. */
function countCombinations(itemCount: number, chosenCount: number): number {
  if (chosenCount > itemCount) return 0;
  let combinationCount = 1;
  for (let index = 0; index < chosenCount; index += 1) {
    combinationCount = (combinationCount * (itemCount - index)) / (index + 1);
  }
  return combinationCount;
}

/** Returns the distribution of exposed onsets when onsets are independent of exposure. */
function getHypergeometricDistribution(stratum: Stratum): Distribution {
  const { windowCount, exposedCount, onsetCount } = stratum;
  return Array.from(
    { length: onsetCount + 1 },
    (_, exposedOnsetCount) =>
      (countCombinations(exposedCount, exposedOnsetCount) *
        countCombinations(windowCount - exposedCount, onsetCount - exposedOnsetCount)) /
      countCombinations(windowCount, onsetCount),
  );
}

/** Returns the distribution of the sum of two independent counts. */
function convolveDistributions(left: Distribution, right: Distribution): Distribution {
  return Array.from({ length: left.length + right.length - 1 }, (_, sum) =>
    right.reduce((total, probability, count) => total + probability * (left[sum - count] ?? 0), 0),
  );
}

/** One-sided stratified Fisher exact test: P(X ≥ the observed number of exposed onsets). */
export function calculatePValue(observations: Observation[]): number {
  const observedCount = observations.filter(
    ({ isOnset, isExposed }) => isOnset && isExposed,
  ).length;
  const tailProbability = countStrata(observations)
    .map(getHypergeometricDistribution)
    .reduce(convolveDistributions, [1])
    .slice(observedCount)
    .reduce((total, probability) => total + probability, 0);
  // Rounding can take the sum of a whole distribution slightly above 1.
  return Math.min(tailProbability, 1);
}
