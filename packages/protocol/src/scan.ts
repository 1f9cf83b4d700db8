import { LANGUAGES } from '@gout/domain';
import { z } from 'zod';

export const SCAN_TIMEOUT_MS = 15_000;
export const MAX_SCAN_CANDIDATES = 3;

export const scanQuerySchema = z.object({
  mode: z.enum(['plate', 'ingredients']).default('plate'),
  language: z.enum(LANGUAGES).default('en'),
});
export type ScanQuery = z.infer<typeof scanQuerySchema>;
export type ScanMode = ScanQuery['mode'];

const scanCandidateSchema = z.object({
  foodId: z.string(),
  name: z.string(),
  confidence: z.number().min(0).max(1),
});
export type ScanCandidate = z.infer<typeof scanCandidateSchema>;

export const scanResponseSchema = z.object({
  candidates: z.array(scanCandidateSchema).max(MAX_SCAN_CANDIDATES),
  ingredientsText: z.string().optional(),
});
export type ScanResponse = z.infer<typeof scanResponseSchema>;
