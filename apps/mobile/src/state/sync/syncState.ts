import type { SqlDatabase } from '../../services/storage';
import type { Diary } from '../diary/Diary';
import { queueAllRecords } from './syncQueue';

/** Stored in the diary's database, so that it changes atomically with the records. */
interface SyncState {
  /** The only account to which this diary may be uploaded. */
  userId: string | null;
  /** The server's cursor, not a device time. */
  lastSyncedAt: number;
  dataDeletedAt: number;
}

export function readSyncState(database: SqlDatabase): SyncState {
  const [syncState] = database.getRows<SyncState>('SELECT * FROM syncState');
  if (syncState === undefined) throw new Error('table syncState must have one row, found 0');
  return syncState;
}

export function updateSyncState(database: SqlDatabase, fields: Partial<SyncState>): void {
  const { userId, lastSyncedAt, dataDeletedAt } = { ...readSyncState(database), ...fields };
  database.runStatement('UPDATE syncState SET userId = ?, lastSyncedAt = ?, dataDeletedAt = ?', [
    userId,
    lastSyncedAt,
    dataDeletedAt,
  ]);
}

/** Makes the next sync upload and download every record. */
export function resetSyncProgress(database: SqlDatabase): void {
  updateSyncState(database, { lastSyncedAt: 0 });
  queueAllRecords(database);
}

/**
 * Only an unbound diary adopts `dataDeletedAt`. A bound one keeps its own value, so that its next
 * sync applies a deletion that happened while it was signed out.
 */
export function bindDiary(diary: Diary, userId: string, dataDeletedAt: number): void {
  diary.runTransaction(({ database }) => {
    if (readSyncState(database).userId === null) {
      updateSyncState(database, { userId, dataDeletedAt });
    }
    resetSyncProgress(database);
  });
}

export function unbindDiary(diary: Diary): void {
  updateSyncState(diary.getDatabase(), { userId: null, lastSyncedAt: 0, dataDeletedAt: 0 });
}
