import { MAX_SCAN_CANDIDATES } from '@gout/protocol';
import labelsByFoodId from './data/labelsByFoodId.json';
import type { LabelScore } from './recognizer';

/**
 * A photo has no match unless its candidates together reach this confidence. At 0.5, unmapped labels
 * cannot outweigh the candidates. A lower value accepts more dishes and more non-food photos; the
 * dishPhotos evaluation measures both.
 */
const MIN_TOTAL_CONFIDENCE = 0.5;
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

/**
 * Sums the scores of each food's labels. Scores are not renormalized: the score of an unmapped
 * label is discarded, so a dish outside the catalog cannot become a confident match.
 */
export function matchFoods(
  labelScores: LabelScore[],
  foodIdsByLabel = FOOD_IDS_BY_LABEL,
): FoodMatch[] {
  const scoresByFoodId = new Map<string, number>();
  for (const { name, confidence } of labelScores) {
    const foodId = foodIdsByLabel.get(name);
    if (foodId === undefined) continue;
    scoresByFoodId.set(foodId, (scoresByFoodId.get(foodId) ?? 0) + confidence);
  }

  // Quantized scores can sum to slightly more than 1.
  const matches = [...scoresByFoodId]
    .map(([foodId, score]) => ({ foodId, confidence: Math.min(score, 1) }))
    .filter((match) => match.confidence >= MIN_CANDIDATE_CONFIDENCE)
    .sort((left, right) => right.confidence - left.confidence)
    .slice(0, MAX_SCAN_CANDIDATES);
  const totalConfidence = matches.reduce((sum, match) => sum + match.confidence, 0);
  return totalConfidence >= MIN_TOTAL_CONFIDENCE ? matches : [];
}
