export type SqlValue = string | number | null;

/** A synchronous SQLite connection. Every method throws on failure. */
export interface SqlDatabase {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): void;
  runStatement(sql: string, parameters?: SqlValue[]): void;
  getRows<Row>(sql: string, parameters?: SqlValue[]): Row[];
  /** Commits if `task` returns and rolls back if it throws. Transactions do not nest. */
  runTransaction(task: () => void): void;
  close(): void;
}

export interface Databases {
  /** Creates the file `name` if it does not exist. */
  openDatabase(name: string): SqlDatabase;
  /** The database must be closed. Does nothing if the file does not exist. */
  deleteDatabase(name: string): void;
}

/** Synchronous string storage with the method names of the Web Storage API. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

/** Storage in the platform's keychain. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
