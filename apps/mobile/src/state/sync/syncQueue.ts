import { MAX_SYNC_BODY_BYTES, MAX_SYNC_PAGE_RECORDS, type DiaryRecord } from '@gout/protocol';
import type { SqlDatabase } from '../../services/storage';
import { selectRecords } from '../diary/recordTable';

/** Reserves space for the separators and the other fields of the request. */
const MAX_BATCH_BYTES = MAX_SYNC_BODY_BYTES - 1_000;

export function queueAllRecords(database: SqlDatabase): void {
  database.runStatement('INSERT OR IGNORE INTO syncQueue SELECT key FROM records');
}

/** Takes time linear in the queue length, so it must not run after each edit. */
export function countQueuedRecords(database: SqlDatabase): number {
  const [row] = database.getRows<{ count: number }>('SELECT count(*) AS count FROM syncQueue');
  return row?.count ?? 0;
}

/** Returns the queued records that fit in one request, except the versions already rejected. */
export function selectBatch(
  database: SqlDatabase,
  rejectedUpdatedAtByKey: ReadonlyMap<string, number>,
  maxRecordCount = MAX_SYNC_PAGE_RECORDS,
): DiaryRecord[] {
  const records = selectRecords(database, 'WHERE key IN (SELECT key FROM syncQueue LIMIT ?)', [
    maxRecordCount + rejectedUpdatedAtByKey.size,
  ]);
  const encoder = new TextEncoder();
  const batch: DiaryRecord[] = [];
  let byteCount = 0;
  for (const { key, value, updatedAt, deleted } of records) {
    if (rejectedUpdatedAtByKey.get(key) === updatedAt) continue;
    const change = { key, value, updatedAt, deleted };
    byteCount += encoder.encode(JSON.stringify(change)).length;
    if (batch.length === maxRecordCount || byteCount > MAX_BATCH_BYTES) break;
    batch.push(change);
  }
  return batch;
}
