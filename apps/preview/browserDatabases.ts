import type { Databases, SqlDatabase, SqlValue } from '@gout/mobile/src/services/storage';
import type { Database, InitSqlJsStatic } from 'sql.js';

// The inline build needs no separate WebAssembly asset, but it has no type declarations.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const initSqlJs: InitSqlJsStatic = require('sql.js/dist/sql-wasm-inline.js');

function wrapDatabase(database: Database): SqlDatabase {
  return {
    executeScript: (sql) => database.exec(sql),
    runStatement: (sql, parameters) => database.run(sql, parameters),
    getRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows: Row[] = [];
      database.each(
        sql,
        parameters,
        (row) => rows.push(row as Row),
        () => {},
      );
      return rows;
    },
    runTransaction(task) {
      database.run('BEGIN');
      try {
        task();
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
    // Closing an in-memory database would discard it.
    close() {},
  };
}

/** In-memory SQLite. Reloading the page starts again from the seed. */
export async function createBrowserDatabases(): Promise<Databases> {
  const sqlJs = await initSqlJs();
  const databasesByName = new Map<string, SqlDatabase>();
  return {
    openDatabase(name) {
      const database = databasesByName.get(name) ?? wrapDatabase(new sqlJs.Database());
      databasesByName.set(name, database);
      return database;
    },
    deleteDatabase: (name) => databasesByName.delete(name),
  };
}
