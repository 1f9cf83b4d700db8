import type { Language } from '@gout/domain';
import { z } from 'zod';

const labelScoreSchema = z.object({
  /** A label of the model, not a catalog name. */
  name: z.string(),
  confidence: z.number().min(0).max(1),
});
export type LabelScore = z.infer<typeof labelScoreSchema>;

export const plateRecognitionSchema = z.object({ candidates: z.array(labelScoreSchema) });
export type PlateRecognition = z.infer<typeof plateRecognitionSchema>;

export const textRecognitionSchema = z.object({ text: z.string() });
export type TextRecognition = z.infer<typeof textRecognitionSchema>;

/**
 * A method rejects with an `HttpError` for a failure that the client can act on (`invalidImage`,
 * `serverBusy`), and releases its resources when `signal` aborts.
 */
export interface Recognizer {
  recognizePlate(jpeg: Buffer, signal: AbortSignal): Promise<PlateRecognition>;
  /** `language` only selects the script to try first; the text can be in any app language. */
  recognizeText(jpeg: Buffer, language: Language, signal: AbortSignal): Promise<TextRecognition>;
  close(): Promise<void>;
}
