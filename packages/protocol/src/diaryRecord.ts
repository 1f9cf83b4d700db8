import { z } from 'zod';

export const MAX_KEY_LENGTH = 200;
export const MAX_SERIALIZED_VALUE_LENGTH = 16_000;
export const MAX_VALUE_DEPTH = 32;

/** One stored and synchronized unit of the diary. */
export interface DiaryRecord {
  /** `<recordType>/<id>`, or `dayLog/<date>/<field>`. */
  key: string;
  /** Any JSON value. */
  value: unknown;
  updatedAt: number;
  deleted: boolean;
}

/** Integer milliseconds since the epoch; 0 means never. */
export const timestampSchema = z.int().nonnegative();

function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return maxDepth > 0 && Object.values(value).every((child) => isWithinDepth(child, maxDepth - 1));
}

export const diaryRecordSchema: z.ZodType<DiaryRecord> = z.object({
  key: z
    .string()
    .max(MAX_KEY_LENGTH)
    .regex(/^[\x21-\x7e]+$/),
  value: z
    .unknown()
    // JSON.stringify overflows the stack on deep nesting, so this check aborts the next one.
    .refine((value) => isWithinDepth(value, MAX_VALUE_DEPTH), {
      error: `value must be nested at most ${MAX_VALUE_DEPTH} levels deep`,
      abort: true,
    })
    .refine(
      (value) => value !== undefined && JSON.stringify(value).length <= MAX_SERIALIZED_VALUE_LENGTH,
      `value must be JSON of at most ${MAX_SERIALIZED_VALUE_LENGTH} characters`,
    ),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

/**
 * The merge rule of both client and server: the greater `updatedAt` wins, then the tombstone, then
 * the greater serialized value. It is a total order, so replicas converge in any delivery order.
 */
export function isNewerRecord(candidate: DiaryRecord, current: DiaryRecord | undefined): boolean {
  if (current === undefined) return true;
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  if (candidate.deleted !== current.deleted) return candidate.deleted;
  return JSON.stringify(candidate.value) > JSON.stringify(current.value);
}
