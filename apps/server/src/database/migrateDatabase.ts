import { Migrator, type Migration } from 'kysely';
import { createTables } from './migrations/0001-createTables';
import type { Database } from './schema';

/** Append only: a released migration is never edited, and each one runs on both databases. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-createTables': { up: createTables },
};

export async function migrateDatabase(database: Database, schemaName?: string): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
    migrationTableSchema: schemaName,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
