import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';
import { SCHEMA_LOCK_ID } from '../src/database/openDatabase';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL ?? '';

export type DatabaseKind = 'SQLite' | 'PostgreSQL';
export const DATABASE_KINDS: DatabaseKind[] = TEST_DATABASE_URL
  ? ['SQLite', 'PostgreSQL']
  : ['SQLite'];

export interface TestDatabase {
  /** The environment variables that select this database. */
  variables: Record<string, string>;
  dropDatabase(): Promise<void>;
}

/** Creates an empty SQLite directory or PostgreSQL schema. */
export async function createTestDatabase(kind: DatabaseKind = 'SQLite'): Promise<TestDatabase> {
  if (kind === 'SQLite') {
    const directory = await mkdtemp(path.join(tmpdir(), 'gout-server-'));
    return {
      variables: { SQLITE_PATH: path.join(directory, 'test.sqlite') },
      dropDatabase: () => rm(directory, { recursive: true }),
    };
  }
  const schemaName = `test_${randomBytes(8).toString('hex')}`;
  await changeSchema(`create schema ${schemaName}`);
  const url = new URL(TEST_DATABASE_URL);
  url.searchParams.set('options', `-c search_path=${schemaName}`);
  return {
    variables: { DATABASE_URL: url.href },
    dropDatabase: () => changeSchema(`drop schema ${schemaName} cascade`),
  };
}

/** Takes the schema lock, because the migrator of a parallel test inspects every schema. */
async function changeSchema(statement: string): Promise<void> {
  const client = new Client(TEST_DATABASE_URL);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(${SCHEMA_LOCK_ID}); ${statement}`);
  } finally {
    await client.end();
  }
}
