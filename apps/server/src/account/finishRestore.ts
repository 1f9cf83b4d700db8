import { formatIdentity } from '../auth/users';
import type { Database } from '../database/schema';
import type { AccountEvent } from './accountEvents';
import { applyDataDeletion } from './deleteUserData';

/**
 * Replays `events` on a restored database and revokes all sessions, so that every device uploads
 * its diary again. The result does not depend on the order or repetition of `events`.
 */
export function finishRestore(database: Database, events: AccountEvent[]): Promise<void> {
  const deletedUserIds = new Set(
    events.filter((event) => event.type === 'accountDeleted').map((event) => event.userId),
  );

  return database.transaction().execute(async (transaction) => {
    for (const event of events) {
      if (event.type !== 'accountCreated' || deletedUserIds.has(event.userId)) continue;
      // A device uploads its diary only to the userId that the diary is bound to.
      await transaction
        .insertInto('users')
        .values({ id: event.userId, identity: formatIdentity('restored', event.identityHash) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    for (const event of events) {
      if (event.type !== 'dataDeleted') continue;
      await applyDataDeletion(transaction, event.userId, event.dataDeletedAt);
    }
    for (const userId of deletedUserIds) {
      await transaction.deleteFrom('users').where('id', '=', userId).execute();
    }
    await transaction.deleteFrom('sessions').execute();
    await transaction.deleteFrom('emailCodes').execute();
  });
}
