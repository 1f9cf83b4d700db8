import { randomUUID } from 'node:crypto';
import { logAccountEvent } from '../account/accountEvents';
import type { AppContext } from '../appContext';
import type { Database } from '../database/schema';
import { computeHmac } from './computeHmac';

const USER_COLUMNS = ['id', 'dataDeletedAt'] as const;

export interface User {
  id: string;
  dataDeletedAt: number;
}

export function formatIdentity(kind: 'email' | 'apple' | 'restored', identifier: string): string {
  return `${kind}:${identifier}`;
}

export function findUser(database: Database, identity: string): Promise<User | undefined> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('identity', '=', identity)
    .executeTakeFirst();
}

/** Returns the existing user if a concurrent request inserted `identity` first. */
export function insertUser(database: Database, identity: string): Promise<User> {
  return database
    .insertInto('users')
    .values({ id: randomUUID(), identity })
    .onConflict((conflict) => conflict.column('identity').doUpdateSet({ identity }))
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function findOrCreateUser(
  { database, settings, logger }: AppContext,
  identity: string,
): Promise<User> {
  const existingUser = await findUser(database, identity);
  if (existingUser) return existingUser;

  const identityHash = computeHmac(settings.sessionSecret, 'identity', identity);
  const restoredUser = await database
    .updateTable('users')
    .set({ identity })
    .where('identity', '=', formatIdentity('restored', identityHash))
    .returning(USER_COLUMNS)
    .executeTakeFirst();
  if (restoredUser) return restoredUser;

  const user = await insertUser(database, identity);
  logAccountEvent(logger, { type: 'accountCreated', userId: user.id, identityHash });
  return user;
}
