import fc from 'fast-check';
import { calculatePValue } from './triggerSignificance';

function listSubsets(items) {
  return items.reduce(
    (subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])],
    [[]],
  );
}

function joinStratumKeys(observations) {
  return observations
    .map(({ stratumKey }) => stratumKey)
    .sort()
    .join();
}

function countExposedObservations(observations) {
  return observations.filter(({ isExposed }) => isExposed).length;
}

/** Enumerates every assignment of the onsets that keeps each stratum's onset count. */
function calculateBruteForcePValue(observations) {
  const onsets = observations.filter(({ isOnset }) => isOnset);
  const assignments = listSubsets(observations).filter(
    (subset) => joinStratumKeys(subset) === joinStratumKeys(onsets),
  );
  const extremeAssignments = assignments.filter(
    (subset) => countExposedObservations(subset) >= countExposedObservations(onsets),
  );
  return extremeAssignments.length / assignments.length;
}

it('equals the brute-force permutation probability', () => {
  const observation = fc.record({
    stratumKey: fc.constantFrom('a', 'b', 'c'),
    isExposed: fc.boolean(),
    isOnset: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(observation, { maxLength: 12, size: 'max' }), (observations) => {
      expect(calculatePValue(observations)).toBeCloseTo(
        calculateBruteForcePValue(observations),
        12,
      );
    }),
    { seed: 48, numRuns: 200 },
  );
});

it('keeps its precision in a full 90-day stratum', () => {
  const observations = Array.from({ length: 90 }, (_, index) => ({
    stratumKey: 'a',
    isExposed: index < 5,
    isOnset: index < 5,
  }));
  const combinationCount = (90 * 89 * 88 * 87 * 86) / 120;
  expect(calculatePValue(observations) * combinationCount).toBeCloseTo(1, 12);
});
