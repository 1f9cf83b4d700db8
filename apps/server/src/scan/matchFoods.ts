import { MAX_SCAN_CANDIDATES } from '@gout/protocol';
import labelsByFoodId from './data/labelsByFoodId.json';
import type { LabelScore } from './recognizer';

/**
 * The model has no usable non-food output, but it spreads the score of a non-food photo over many
 * more labels than that of a dish. docs/scan.md explains the choice of these three constants.
 */
const TOP_LABEL_COUNT = 10;
const MIN_TOP_LABELS_CONFIDENCE = 0.64;
const MIN_TOTAL_CONFIDENCE = 0.3;

const MIN_CANDIDATE_CONFIDENCE = 0.01;

interface FoodMatch {
  foodId: string;
  confidence: number;
}

export function indexFoodIdsByLabel(mapping: Record<string, string[]>): Map<string, string> {
  return new Map(
    Object.entries(mapping).flatMap(([foodId, labels]) => labels.map((label) => [label, foodId])),
  );
}

const FOOD_IDS_BY_LABEL = indexFoodIdsByLabel(labelsByFoodId);

/** Returns no foods for a non-food photo, or if an unmapped label outscores the best foods' total. */
export function matchFoods(
  labelScores: LabelScore[],
  foodIdsByLabel = FOOD_IDS_BY_LABEL,
): FoodMatch[] {
  const topLabels = selectTopScores(labelScores, TOP_LABEL_COUNT);
  if (sumConfidences(topLabels) < MIN_TOP_LABELS_CONFIDENCE) return [];

  const matches = selectTopScores(scoreFoods(labelScores, foodIdsByLabel), MAX_SCAN_CANDIDATES);
  const totalConfidence = sumConfidences(matches);
  const isUnmappedDish = topLabels.some(
    ({ name, confidence }) => !foodIdsByLabel.has(name) && confidence > totalConfidence,
  );
  return totalConfidence < MIN_TOTAL_CONFIDENCE || isUnmappedDish ? [] : matches;
}

/**
 * Sums the scores of each food's labels. Scores are not renormalized: the score of an unmapped
 * label is discarded, so a dish outside the catalog cannot become a confident match.
 */
function scoreFoods(labelScores: LabelScore[], foodIdsByLabel: Map<string, string>): FoodMatch[] {
  const scoresByFoodId = new Map<string, number>();
  for (const { name, confidence } of labelScores) {
    const foodId = foodIdsByLabel.get(name);
    if (foodId === undefined) continue;
    scoresByFoodId.set(foodId, (scoresByFoodId.get(foodId) ?? 0) + confidence);
  }

  // Quantized scores can sum to slightly more than 1.
  return [...scoresByFoodId]
    .map(([foodId, score]) => ({ foodId, confidence: Math.min(score, 1) }))
    .filter((match) => match.confidence >= MIN_CANDIDATE_CONFIDENCE);
}

function selectTopScores<Score extends { confidence: number }>(
  scores: Score[],
  count: number,
): Score[] {
  return [...scores].sort((left, right) => right.confidence - left.confidence).slice(0, count);
}

function sumConfidences(scores: { confidence: number }[]): number {
  return scores.reduce((sum, { confidence }) => sum + confidence, 0);
}
