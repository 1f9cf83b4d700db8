import type { Transaction } from 'kysely';
import type { Tables } from '../database/schema';
import { HttpError } from '../httpError';

/**
 * Locks the user's row until `transaction` ends, so cursor values commit in increasing order.
 * An UPDATE takes the lock on both databases; SQLite has no SELECT FOR UPDATE.
 */
export function lockUser(
  transaction: Transaction<Tables>,
  userId: string,
): Promise<{ syncCursor: number; dataDeletedAt: number }> {
  return transaction
    .updateTable('users')
    .set((builder) => ({ syncCursor: builder.ref('syncCursor') }))
    .where('id', '=', userId)
    .returning(['syncCursor', 'dataDeletedAt'])
    .executeTakeFirstOrThrow(() => new HttpError('invalidToken', 'The account has been deleted'));
}

/** The cursor increases strictly, even if the clock moves backwards or differs between instances. */
export function getNextCursor(syncCursor: number, nowMs: number): number {
  return Math.max(nowMs, syncCursor + 1);
}
