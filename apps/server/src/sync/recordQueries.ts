import { MAX_SYNC_BODY_BYTES, MAX_SYNC_PAGE_RECORDS, type DiaryRecord } from '@gout/protocol';
import type { Database, RecordRow } from '../database/schema';

const RECORD_COLUMNS = ['key', 'value', 'updatedAt', 'deleted'] as const;
/** Reserves space for the separators and the other fields of the response. */
const MAX_PAGE_BYTES = MAX_SYNC_BODY_BYTES - 1_000;

interface RecordPage {
  records: DiaryRecord[];
  /** The `syncedAt` of the last record if more records follow it. */
  nextCursor: number | undefined;
}

function convertToRecord(row: Pick<RecordRow, keyof DiaryRecord>): DiaryRecord {
  return { ...row, value: JSON.parse(row.value), deleted: row.deleted === 1 };
}

export async function findRecords(
  database: Database,
  userId: string,
  keys: string[],
): Promise<DiaryRecord[]> {
  if (keys.length === 0) return [];
  const rows = await database
    .selectFrom('records')
    .select(RECORD_COLUMNS)
    .where('userId', '=', userId)
    .where('key', 'in', keys)
    .execute();
  return rows.map(convertToRecord);
}

/** Stores `records`, whose keys must be distinct, with consecutive `syncedAt` values. */
export async function upsertRecords(
  database: Database,
  userId: string,
  records: DiaryRecord[],
  firstSyncedAt: number,
): Promise<void> {
  const rows = records.map((record, index): RecordRow => ({
    userId,
    key: record.key,
    value: JSON.stringify(record.value),
    updatedAt: record.updatedAt,
    deleted: record.deleted ? 1 : 0,
    syncedAt: firstSyncedAt + index,
    byteCount: Buffer.byteLength(JSON.stringify(record)),
  }));
  await database
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'key']).doUpdateSet((builder) => ({
        value: builder.ref('excluded.value'),
        updatedAt: builder.ref('excluded.updatedAt'),
        deleted: builder.ref('excluded.deleted'),
        syncedAt: builder.ref('excluded.syncedAt'),
        byteCount: builder.ref('excluded.byteCount'),
      })),
    )
    .execute();
}

export async function readRecordPage(
  database: Database,
  userId: string,
  lastSyncedAt: number,
): Promise<RecordPage> {
  const newerRecordsQuery = database
    .selectFrom('records')
    .where('userId', '=', userId)
    .where('syncedAt', '>', lastSyncedAt)
    .orderBy('syncedAt');

  // Sizes are read first, so that values beyond MAX_PAGE_BYTES are never loaded.
  const sizes = await newerRecordsQuery
    .select(['syncedAt', 'byteCount'])
    .limit(MAX_SYNC_PAGE_RECORDS + 1)
    .execute();
  const recordCount = countPageRecords(sizes.map((size) => size.byteCount));
  const rows = await newerRecordsQuery.select(RECORD_COLUMNS).limit(recordCount).execute();
  return {
    records: rows.map(convertToRecord),
    nextCursor: recordCount < sizes.length ? sizes[recordCount - 1]?.syncedAt : undefined,
  };
}

function countPageRecords(byteCounts: number[]): number {
  let totalBytes = 0;
  for (const [index, byteCount] of byteCounts.entries()) {
    totalBytes += byteCount;
    if (index === MAX_SYNC_PAGE_RECORDS || totalBytes > MAX_PAGE_BYTES) return index;
  }
  return byteCounts.length;
}
