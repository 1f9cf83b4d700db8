import { revokeAppleToken } from './account/deleteAccount';
import type { AppContext } from './appContext';

const EXPIRING_TABLES = ['sessions', 'emailCodes', 'counters'] as const;

/** Removes expired rows and retries failed Apple revocations. A failure is logged, not thrown. */
export async function runMaintenance(context: AppContext): Promise<void> {
  const { database, clock, logger } = context;
  try {
    for (const table of EXPIRING_TABLES) {
      await database.deleteFrom(table).where('expiresAt', '<=', clock.getNowMs()).execute();
    }
    const revocations = await database.selectFrom('pendingAppleRevocations').selectAll().execute();
    await Promise.all(revocations.map((row) => revokeAppleToken(context, row.refreshToken)));
  } catch (error) {
    logger.error({ err: error }, 'Maintenance failed');
  }
}
