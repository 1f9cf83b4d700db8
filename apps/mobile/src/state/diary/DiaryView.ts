import {
  compareByDate,
  DEFAULT_TARGET_MG_DL,
  EMPTY_DAY_LOG_FIELDS,
  type DayLog,
  type FoodEntry,
  type LabResult,
  type LocalDate,
  type Medication,
  type Profile,
  type Recipe,
} from '@gout/domain';
import { createIndexes } from 'tinybase/indexes';
import { createStore, type Cell } from 'tinybase/store';
import type { Unsubscribe } from '../../services/device';
import type { RecordChange } from './DiaryTransaction';
import { validateRecord } from './recordSchemas';
import type { StoredRecord } from './recordTable';

const DEFAULT_PROFILE: Profile = { targetMgDl: DEFAULT_TARGET_MG_DL, patientName: '' };

function isVisible(record: StoredRecord | undefined): record is StoredRecord {
  if (record === undefined || record.deleted) return false;
  return record.date !== null || validateRecord(record) === 'valid';
}

/**
 * Each record is one cell. The `dayLog` and `foodEntry` tables have one row per day; the `undated`
 * table has one row per record type.
 */
function getCellAddress({
  key,
  date,
}: StoredRecord): [tableId: string, rowId: string, cellId: string] {
  const [type = '', id = '', field = ''] = key.split('/');
  if (date === null) return ['undated', type, id];
  return [type, date, type === 'dayLog' ? field : id];
}

/** The loaded diary in memory. A read returns the same object until its data changes. */
export class DiaryView {
  private readonly store = createStore();
  private readonly indexes = createIndexes(this.store).setIndexDefinition(
    'flare',
    'dayLog',
    'flare',
  );
  private readonly cache = new Map<string, unknown>();

  readonly subscribe = (listener: () => void): Unsubscribe => {
    const listenerId = this.store.addDidFinishTransactionListener(listener);
    return () => this.store.delListener(listenerId);
  };

  /** Unrecorded fields have their empty values. */
  getDayLog(date: LocalDate): DayLog {
    return this.memoizeValue(`dayLog/${date}`, () => ({
      ...EMPTY_DAY_LOG_FIELDS,
      date,
      updatedAt: 0,
      deleted: false,
      ...this.store.getRow('dayLog', date),
    }));
  }

  /** In ascending date order. */
  listDayLogs(): DayLog[] {
    return this.memoizeValue('dayLog', () => this.getDayLogs(this.store.getRowIds('dayLog')));
  }

  /** In ascending date order. */
  listFlareLogs(): DayLog[] {
    return this.memoizeValue('flare', () =>
      this.getDayLogs(this.indexes.getSliceRowIds('flare', 'true')),
    );
  }

  isDayLogged(date: LocalDate): boolean {
    return this.store.hasRow('dayLog', date) || this.store.hasRow('foodEntry', date);
  }

  /** Returns a new, unsorted array on each call, so it is not valid in `useDiaryView`. */
  listLoggedDates(): LocalDate[] {
    return [...new Set([...this.store.getRowIds('dayLog'), ...this.store.getRowIds('foodEntry')])];
  }

  /** In order of creation. */
  listFoodEntriesOn(date: LocalDate): FoodEntry[] {
    return this.memoizeValue(`foodEntry/${date}`, () =>
      this.listCells<FoodEntry>('foodEntry', date).sort(
        (left, right) => left.createdAt - right.createdAt,
      ),
    );
  }

  /** In ascending date order. */
  listFoodEntries(): FoodEntry[] {
    return this.memoizeValue('foodEntry', () => {
      const dates = this.store.getRowIds('foodEntry').sort();
      return dates.flatMap((date) => this.listFoodEntriesOn(date));
    });
  }

  /** In ascending date order, then in order of creation. */
  listLabResults(): LabResult[] {
    return this.memoizeValue('undated/labResult', () =>
      this.listCells<LabResult>('undated', 'labResult').sort(
        (left, right) =>
          compareByDate(left, right) || (left.createdAt ?? 0) - (right.createdAt ?? 0),
      ),
    );
  }

  listMedications(): Medication[] {
    return this.memoizeValue('undated/medication', () => this.listCells('undated', 'medication'));
  }

  listRecipes(): Recipe[] {
    return this.memoizeValue('undated/recipe', () => this.listCells('undated', 'recipe'));
  }

  getProfile(): Profile {
    return this.memoizeValue('undated/profile', () => ({
      ...DEFAULT_PROFILE,
      ...this.store.getRow('undated', 'profile'),
    }));
  }

  applyChanges(changes: RecordChange[]): void {
    this.store.transaction(() => {
      for (const { previous, current } of changes) {
        if (isVisible(previous)) this.removeRecord(previous);
        if (isVisible(current)) this.addRecord(current);
      }
    });
  }

  clearRecords(): void {
    this.cache.clear();
    this.store.delTables();
  }

  private addRecord(record: StoredRecord): void {
    const [tableId, rowId, cellId] = getCellAddress(record);
    this.store.setCell(tableId, rowId, cellId, record.value as Cell);
    this.invalidateRow(tableId, rowId);
    if (tableId === 'dayLog') {
      this.store.setCell(tableId, rowId, 'updatedAt', (updatedAt = 0) =>
        Math.max(Number(updatedAt), record.updatedAt),
      );
    }
  }

  private removeRecord(record: StoredRecord): void {
    const [tableId, rowId, cellId] = getCellAddress(record);
    this.invalidateRow(tableId, rowId);
    this.store.delCell(tableId, rowId, cellId);
    // A row with only its derived `updatedAt` cell would still count as a logged day.
    if (tableId === 'dayLog' && this.store.getCellIds(tableId, rowId).length === 1) {
      this.store.delRow(tableId, rowId);
    }
  }

  private invalidateRow(tableId: string, rowId: string): void {
    this.cache.delete(`${tableId}/${rowId}`);
    this.cache.delete(tableId);
    if (this.store.hasCell(tableId, rowId, 'flare')) this.cache.delete('flare');
  }

  private memoizeValue<Value>(cacheKey: string, computeValue: () => Value): Value {
    if (!this.cache.has(cacheKey)) this.cache.set(cacheKey, computeValue());
    return this.cache.get(cacheKey) as Value;
  }

  private getDayLogs(dates: LocalDate[]): DayLog[] {
    return dates.sort().map((date) => this.getDayLog(date));
  }

  /** Ordered by id, so that every device lists the same records in the same order. */
  private listCells<Entity>(tableId: string, rowId: string): Entity[] {
    const cellIds = this.store.getCellIds(tableId, rowId).sort();
    return cellIds.map((cellId) => this.store.getCell(tableId, rowId, cellId) as Entity);
  }
}
