import type { LocalDate } from '@gout/domain';
import type { DiaryRecord } from '@gout/protocol';
import type { SqlDatabase, SqlValue } from '../../services/storage';

export interface StoredRecord extends DiaryRecord {
  /** Device time of the last local edit or import; 0 for a downloaded record. Never uploaded. */
  editedAt: number;
  /** The result of `getRecordDate`, so a record that has a date is known to be valid. */
  date: LocalDate | null;
}

type RecordRow = Omit<StoredRecord, 'value' | 'deleted'> & { value: string; deleted: number };

/** `clause` is constant SQL that follows the table name; values go in `parameters`. */
export function selectRecords(
  database: SqlDatabase,
  clause: string,
  parameters: SqlValue[] = [],
): StoredRecord[] {
  return database
    .getRows<RecordRow>(`SELECT records.* FROM records ${clause}`, parameters)
    .map((row) => ({ ...row, value: JSON.parse(row.value), deleted: row.deleted === 1 }));
}

export function findRecord(database: SqlDatabase, key: string): StoredRecord | undefined {
  return selectRecords(database, 'WHERE key = ?', [key])[0];
}

export function upsertRecord(database: SqlDatabase, record: StoredRecord): void {
  const { key, value, updatedAt, deleted, editedAt, date } = record;
  database.runStatement(
    'REPLACE INTO records (key, value, updatedAt, deleted, editedAt, date) VALUES (?, ?, ?, ?, ?, ?)',
    [key, JSON.stringify(value), updatedAt, Number(deleted), editedAt, date],
  );
}

export function findLatestDateBefore(database: SqlDatabase, date: LocalDate): LocalDate | null {
  const [row] = database.getRows<{ date: LocalDate | null }>(
    'SELECT max(date) AS date FROM records WHERE deleted = 0 AND date < ?',
    [date],
  );
  return row?.date ?? null;
}
