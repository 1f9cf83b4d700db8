import type { DataDeletion } from '@gout/protocol';
import type { Transaction } from 'kysely';
import type { Database, Tables } from '../database/schema';
import { getNextCursor, lockUser } from '../sync/lockUser';

export function deleteUserData(
  database: Database,
  userId: string,
  nowMs: number,
): Promise<DataDeletion> {
  return database.transaction().execute(async (transaction) => {
    const { syncCursor } = await lockUser(transaction, userId);
    const dataDeletedAt = getNextCursor(syncCursor, nowMs);
    await applyDataDeletion(transaction, userId, dataDeletedAt);
    return { dataDeletedAt, serverTime: nowMs };
  });
}

/** Idempotent: records and cursor values later than `dataDeletedAt` are kept. */
export async function applyDataDeletion(
  transaction: Transaction<Tables>,
  userId: string,
  dataDeletedAt: number,
): Promise<void> {
  await transaction
    .deleteFrom('records')
    .where('userId', '=', userId)
    .where('syncedAt', '<', dataDeletedAt)
    .execute();
  for (const column of ['syncCursor', 'dataDeletedAt'] as const) {
    await transaction
      .updateTable('users')
      .set(column, dataDeletedAt)
      .where('id', '=', userId)
      .where(column, '<', dataDeletedAt)
      .execute();
  }
}
