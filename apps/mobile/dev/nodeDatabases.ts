import Database from 'better-sqlite3';
import { rmSync } from 'node:fs';
import path from 'node:path';
import type { Databases, SqlValue } from '../src/services/storage';

/** SQLite files in `directory`, or in-memory databases if it is omitted. */
export function createNodeDatabases(directory?: string): Databases {
  return {
    openDatabase(name) {
      const database = new Database(directory ? path.join(directory, name) : ':memory:');
      return {
        executeScript: (sql) => database.exec(sql),
        runStatement: (sql, parameters = []) => database.prepare(sql).run(parameters),
        getRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
          database.prepare<[SqlValue[]], Row>(sql).all(parameters),
        runTransaction: (task) => database.transaction(task)(),
        close: () => database.close(),
      };
    },
    deleteDatabase(name) {
      if (directory) rmSync(path.join(directory, name), { force: true });
    },
  };
}
