import type { SqlDatabase } from '../../services/storage';

/** Append only: `user_version` counts the migrations that a stored database has run. */
const MIGRATIONS = [
  `CREATE TABLE records (
     key TEXT PRIMARY KEY,
     value TEXT NOT NULL,
     updatedAt INTEGER NOT NULL,
     deleted INTEGER NOT NULL,
     editedAt INTEGER NOT NULL,
     date TEXT
   );
   CREATE INDEX liveRecordsByDate ON records (date) WHERE deleted = 0;
   CREATE TABLE syncQueue (key TEXT PRIMARY KEY) WITHOUT ROWID;
   CREATE TABLE syncState (
     userId TEXT,
     lastSyncedAt INTEGER NOT NULL,
     dataDeletedAt INTEGER NOT NULL
   );
   INSERT INTO syncState VALUES (NULL, 0, 0);`,
];

/** Throws before any write if the database is unreadable or has a newer schema. */
export function migrateDatabase(database: SqlDatabase): void {
  const [row] = database.getRows<{ user_version: number }>('PRAGMA user_version');
  if (row === undefined || row.user_version > MIGRATIONS.length) {
    throw new Error(
      `user_version must be at most ${MIGRATIONS.length}, received ${row?.user_version}`,
    );
  }
  // With synchronous = FULL, a committed edit also survives a power loss.
  database.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  MIGRATIONS.forEach((script, index) => {
    if (index < row.user_version) return;
    database.runTransaction(() => {
      database.executeScript(script);
      database.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  });
}
