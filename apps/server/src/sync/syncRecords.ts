import {
  diaryRecordSchema,
  isNewerRecord,
  type DataDeletion,
  type DiaryRecord,
  type SyncResponse,
} from '@gout/protocol';
import type { Database } from '../database/schema';
import { getNextCursor, lockUser } from './lockUser';
import { findRecords, readRecordPage, upsertRecords } from './recordQueries';

interface SyncRequest {
  lastSyncedAt: number;
  dataDeletedAt: number;
  /** Not yet validated as records. */
  changes: { key: string }[];
}

/** The HTTP status and body of the response. */
type SyncResult = { status: 200; body: SyncResponse } | { status: 409; body: DataDeletion };

export function syncRecords(
  database: Database,
  userId: string,
  request: SyncRequest,
  nowMs: number,
): Promise<SyncResult> {
  const { validChanges, rejectedKeys } = validateChanges(request.changes);

  return database.transaction().execute(async (transaction): Promise<SyncResult> => {
    const user = await lockUser(transaction, userId);
    if (request.dataDeletedAt < user.dataDeletedAt) {
      return { status: 409, body: { dataDeletedAt: user.dataDeletedAt, serverTime: nowMs } };
    }

    let { syncCursor } = user;
    const newerChanges = await selectNewerChanges(transaction, userId, validChanges);
    if (newerChanges.length > 0) {
      const firstSyncedAt = getNextCursor(syncCursor, nowMs);
      syncCursor = firstSyncedAt + newerChanges.length - 1;
      await upsertRecords(transaction, userId, newerChanges, firstSyncedAt);
      await transaction.updateTable('users').set({ syncCursor }).where('id', '=', userId).execute();
    }

    const { records, nextCursor } = await readRecordPage(transaction, userId, request.lastSyncedAt);
    const hasMore = nextCursor !== undefined;
    return {
      status: 200,
      body: { records, syncedAt: nextCursor ?? syncCursor, hasMore, rejectedKeys },
    };
  });
}

function validateChanges(changes: SyncRequest['changes']): {
  validChanges: DiaryRecord[];
  rejectedKeys: string[];
} {
  const validChanges: DiaryRecord[] = [];
  const rejectedKeys: string[] = [];
  for (const change of changes) {
    const result = diaryRecordSchema.safeParse(change);
    if (result.success) validChanges.push(result.data);
    else rejectedKeys.push(change.key);
  }
  return { validChanges, rejectedKeys };
}

/** Returns the newest change of each key, if it is newer than the stored record. */
async function selectNewerChanges(
  database: Database,
  userId: string,
  changes: DiaryRecord[],
): Promise<DiaryRecord[]> {
  const keys = changes.map((change) => change.key);
  const storedRecords = await findRecords(database, userId, keys);
  const newestByKey = new Map(storedRecords.map((record) => [record.key, record]));
  for (const change of changes) {
    if (isNewerRecord(change, newestByKey.get(change.key))) newestByKey.set(change.key, change);
  }
  return changes.filter((change) => newestByKey.get(change.key) === change);
}
