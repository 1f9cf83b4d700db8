import { z } from 'zod';
import { diaryRecordSchema, timestampSchema } from './diaryRecord';

export const MAX_SYNC_PAGE_RECORDS = 500;
export const MAX_SYNC_BODY_BYTES = 1_000_000;

export const syncRequestSchema = z.object({
  lastSyncedAt: timestampSchema,
  dataDeletedAt: timestampSchema,
  // Each change is validated separately, so that an invalid record does not block its batch.
  changes: z.array(z.looseObject({ key: z.string() })).max(MAX_SYNC_PAGE_RECORDS),
});

export const syncResponseSchema = z.object({
  records: z.array(diaryRecordSchema),
  syncedAt: timestampSchema,
  hasMore: z.boolean(),
  rejectedKeys: z.array(z.string()),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

/** The body of a `/sync` 409 response and of a `DELETE /account/data` response. */
export const dataDeletionSchema = z.object({
  dataDeletedAt: timestampSchema,
  serverTime: timestampSchema,
});
export type DataDeletion = z.infer<typeof dataDeletionSchema>;
