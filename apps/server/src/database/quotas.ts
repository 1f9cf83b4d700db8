import type { Database } from './schema';

/** A limit that all instances share. Its window starts at the first use. */
export interface Quota {
  key: string;
  limit: number;
  windowMs: number;
}

/** Counts one use atomically, or returns false if the limit has been reached. */
export async function consumeQuota(
  database: Database,
  { key, limit, windowMs }: Quota,
  nowMs: number,
): Promise<boolean> {
  await database
    .deleteFrom('counters')
    .where('key', '=', key)
    .where('expiresAt', '<=', nowMs)
    .execute();
  const counter = await database
    .insertInto('counters')
    .values({ key, count: 1, expiresAt: nowMs + windowMs })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((builder) => ({ count: builder('counters.count', '+', 1) }))
        .where('counters.count', '<', limit),
    )
    .returning('count')
    .executeTakeFirst();
  return counter !== undefined && counter.count <= limit;
}

/** Reverts one use of each quota. */
export async function releaseQuotas(database: Database, quotas: Quota[]): Promise<void> {
  const keys = quotas.map((quota) => quota.key);
  await database
    .updateTable('counters')
    .set((builder) => ({ count: builder('count', '-', 1) }))
    .where('key', 'in', keys)
    .execute();
}
