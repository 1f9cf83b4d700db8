import type { AppContext } from '../appContext';
import { logAccountEvent } from './accountEvents';

type DeletionContext = Pick<AppContext, 'database' | 'logger' | 'appleSignInClient'>;

/** Foreign keys delete the user's records and sessions, and unlink the purchases. */
export async function deleteAccount(context: DeletionContext, userId: string): Promise<void> {
  const refreshToken = await context.database.transaction().execute(async (transaction) => {
    const user = await transaction
      .deleteFrom('users')
      .where('id', '=', userId)
      .returning('appleRefreshToken')
      .executeTakeFirst();
    if (!user?.appleRefreshToken) return undefined;
    await transaction
      .insertInto('pendingAppleRevocations')
      .values({ refreshToken: user.appleRefreshToken })
      .execute();
    return user.appleRefreshToken;
  });
  logAccountEvent(context.logger, { type: 'accountDeleted', userId });
  if (refreshToken !== undefined) await revokeAppleToken(context, refreshToken);
}

/** An outage at Apple must not block a deletion, so a failed revocation stays pending. */
export async function revokeAppleToken(
  { database, logger, appleSignInClient }: DeletionContext,
  refreshToken: string,
): Promise<void> {
  if (appleSignInClient === undefined) return;
  try {
    await appleSignInClient.revokeToken(refreshToken);
    await database
      .deleteFrom('pendingAppleRevocations')
      .where('refreshToken', '=', refreshToken)
      .execute();
  } catch (error) {
    logger.warn({ err: error }, 'Apple token revocation failed and will be retried');
  }
}
