import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import { migrateDatabase } from './migrateDatabase';
import type { Database, Tables } from './schema';

/** The PostgreSQL advisory lock under which the schema is inspected or changed. */
export const SCHEMA_LOCK_ID = 0x676f7574;
const POSTGRES_TIMEOUT_MS = 30_000;

interface DatabaseSettings {
  /** A file path or `:memory:`. Ignored if `databaseUrl` is set. */
  sqlitePath: string;
  databaseUrl?: string;
}

/** Connects and applies pending migrations. */
export function openDatabase(
  { sqlitePath, databaseUrl }: DatabaseSettings,
  logger?: Logger,
): Promise<Database> {
  return databaseUrl === undefined ? openSqlite(sqlitePath) : openPostgres(databaseUrl, logger);
}

function createDatabase(dialect: Dialect): Database {
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
}

async function openSqlite(sqlitePath: string): Promise<Database> {
  mkdirSync(path.dirname(sqlitePath), { recursive: true });
  const sqlite = new Sqlite(sqlitePath);
  sqlite.pragma('journal_mode = WAL');
  // Clients dequeue acknowledged records, so a commit must survive a power failure.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  const database = createDatabase(new SqliteDialect({ database: sqlite }));
  // Kysely opens no transaction for SQLite migrations.
  sqlite.exec('begin immediate');
  await migrateDatabase(database);
  sqlite.exec('commit');
  return database;
}

async function openPostgres(connectionString: string, logger?: Logger): Promise<Database> {
  // Every bigint column holds milliseconds, which are safe integers.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: typeOverrides,
    connectionTimeoutMillis: POSTGRES_TIMEOUT_MS,
    idle_in_transaction_session_timeout: POSTGRES_TIMEOUT_MS,
  });
  // Without listeners, a dropped connection terminates the process.
  const logError = (error: Error): void => logger?.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError).on('connect', (client) => client.on('error', logError));
  const database = createDatabase(new PostgresDialect({ pool }));

  // Kysely's own lock does not cover the lookup and creation of its migration tables.
  const lockClient = await pool.connect();
  try {
    await lockClient.query('select pg_advisory_lock($1)', [SCHEMA_LOCK_ID]);
    const { rows } = await lockClient.query<{ name: string }>('select current_schema() as name');
    await migrateDatabase(database, rows[0]?.name);
  } finally {
    // Destroying the connection releases the lock.
    lockClient.release(true);
  }
  return database;
}
