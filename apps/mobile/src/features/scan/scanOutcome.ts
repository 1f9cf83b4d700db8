import {
  analyzeIngredients,
  findFood,
  findProductByBarcode,
  hasIngredientHeading,
  type Food,
  type IngredientAnalysis,
  type Product,
} from '@gout/catalog';
import type { ScanMode, ScanResponse } from '@gout/protocol';
import type { ApiError, ApiResult } from '../../services/apiClient';

export interface FoodCandidate {
  food: Food;
  confidence: number;
}

export interface LabelReading extends IngredientAnalysis {
  text: string;
  hasHeading: boolean;
}

export type ScanFailure =
  | 'noMatch'
  | 'noText'
  | 'unknownBarcode'
  | 'offline'
  | 'timeout'
  | 'serverError'
  | 'scanLimitReached'
  | 'cameraError'
  | 'unreadablePhoto';

export type ScanOutcome =
  | { status: 'matched'; candidates: FoodCandidate[] }
  | { status: 'label'; reading: LabelReading }
  | { status: 'product'; product: Product }
  | { status: 'failed'; failure: ScanFailure };

const FAILURES_BY_API_ERROR: Partial<Record<ApiError, ScanFailure>> = {
  offline: 'offline',
  timeout: 'timeout',
  scanLimitReached: 'scanLimitReached',
  invalidImage: 'unreadablePhoto',
  payloadTooLarge: 'unreadablePhoto',
  unsupportedMediaType: 'unreadablePhoto',
};

/**
 * Safe depends on the first ingredients, so it requires the heading that starts the list. Text
 * without one can be the front of a package or the end of a list. A worse verdict is kept.
 */
function analyzeLabelText(text: string): LabelReading {
  const analysis = analyzeIngredients(text);
  const hasHeading = hasIngredientHeading(text);
  const verdict = analysis.verdict === 'safe' && !hasHeading ? null : analysis.verdict;
  return { ...analysis, verdict, text, hasHeading };
}

export function getPhotoOutcome(mode: ScanMode, result: ApiResult<ScanResponse>): ScanOutcome {
  if (!result.isOk) {
    return { status: 'failed', failure: FAILURES_BY_API_ERROR[result.error] ?? 'serverError' };
  }
  if (mode === 'ingredients') {
    const text = result.value.ingredientsText?.trim();
    return text
      ? { status: 'label', reading: analyzeLabelText(text) }
      : { status: 'failed', failure: 'noText' };
  }
  // A newer server can return a foodId that is not in this app's catalog.
  const candidates = result.value.candidates.flatMap(({ foodId, confidence }) => {
    const food = findFood(foodId);
    return food ? [{ food, confidence }] : [];
  });
  return candidates.length > 0
    ? { status: 'matched', candidates }
    : { status: 'failed', failure: 'noMatch' };
}

export function getBarcodeOutcome(code: string): ScanOutcome {
  const product = findProductByBarcode(code);
  return product ? { status: 'product', product } : { status: 'failed', failure: 'unknownBarcode' };
}
