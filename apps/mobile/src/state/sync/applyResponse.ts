import {
  isNewerRecord,
  type DataDeletion,
  type DiaryRecord,
  type SyncResponse,
} from '@gout/protocol';
import type { DiaryTransaction } from '../diary/DiaryTransaction';
import { findRecord, selectRecords } from '../diary/recordTable';
import { readSyncState, resetSyncProgress, updateSyncState } from './syncState';

export function applySyncResponse(
  transaction: DiaryTransaction,
  { records, rejectedKeys, syncedAt }: SyncResponse,
  sentRecords: DiaryRecord[],
): void {
  const { database } = transaction;
  for (const sentRecord of sentRecords) {
    const currentRecord = findRecord(database, sentRecord.key) ?? sentRecord;
    const isEditedSinceRequest = isNewerRecord(currentRecord, sentRecord);
    if (isEditedSinceRequest || rejectedKeys.includes(sentRecord.key)) continue;
    database.runStatement('DELETE FROM syncQueue WHERE key = ?', [sentRecord.key]);
  }
  for (const record of records) transaction.mergeRecord(record, 'server');
  updateSyncState(database, { lastSyncedAt: syncedAt });
}

/**
 * Applies another device's "Delete all data", and keeps what was edited here afterwards.
 * `requestSentAt` is a device time. It precedes `serverTime`, so latency can only move the cutoff
 * earlier; the arrival time would discard later edits when the app is suspended during a request.
 */
export function applyDataDeletion(
  transaction: DiaryTransaction,
  { dataDeletedAt, serverTime }: DataDeletion,
  requestSentAt: number,
): void {
  const { database } = transaction;
  if (dataDeletedAt > readSyncState(database).dataDeletedAt) {
    const clockOffsetMs = requestSentAt - serverTime;
    const records = selectRecords(database, 'WHERE editedAt <= ?', [dataDeletedAt + clockOffsetMs]);
    for (const record of records) transaction.purgeRecord(record);
    updateSyncState(database, { dataDeletedAt });
  }
  resetSyncProgress(database);
}
