import {
  addDays,
  FREE_HISTORY_DAYS,
  type DayLogFields,
  type LocalDate,
  type Profile,
} from '@gout/domain';
import { createStore } from 'zustand';
import type { Clock } from '../../services/device';
import type { Databases, SqlDatabase } from '../../services/storage';
import { getToday } from '../todayStore';
import { DiaryTransaction } from './DiaryTransaction';
import { DiaryView } from './DiaryView';
import { migrateDatabase } from './migrations';
import type { EntityByType, EntityType } from './recordSchemas';
import { findLatestDateBefore, selectRecords } from './recordTable';

const HISTORY_BATCH_DAYS = 45;

export interface DiaryStatus {
  loadState: 'closed' | 'loadingHistory' | 'loaded' | 'failed';
  /** While the history loads, the view is complete from this date onwards. */
  loadedFromDate: LocalDate;
  /** Counts the committed transactions that queued a record. */
  editCount: number;
  /** The cause of the last failed load. */
  loadError?: unknown;
  /** A new object for each failed edit. */
  writeFailure?: { cause: unknown };
}

/**
 * The user's diary. SQLite is the source of truth: a change reaches `view` only after its
 * transaction has committed, so whatever is displayed survives a restart.
 */
export class Diary {
  readonly view = new DiaryView();
  readonly status = createStore<DiaryStatus>(() => ({
    loadState: 'closed',
    loadedFromDate: '',
    editCount: 0,
  }));
  private database: SqlDatabase | null = null;
  private historyTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly databases: Databases,
    private readonly clock: Clock,
  ) {}

  /** Loads undated records and recent days at once, then older days in batches that yield. */
  openDatabase(databaseName: string): void {
    this.closeDatabase();
    this.view.clearRecords();
    this.runLoadStep(() => {
      this.database = this.databases.openDatabase(databaseName);
      migrateDatabase(this.database);
      const fromDate = addDays(getToday(this.clock), -FREE_HISTORY_DAYS);
      this.loadRecords('date IS NULL', []);
      this.loadRecords('date >= ?', [fromDate]);
      this.scheduleHistoryBatch(fromDate);
    });
  }

  closeDatabase(): void {
    clearTimeout(this.historyTimer);
    this.database?.close();
    this.database = null;
    this.status.setState({ loadState: 'closed' });
  }

  /** Throws after a failed load, so that nothing overwrites an unreadable file. */
  getDatabase(): SqlDatabase {
    if (this.database === null) {
      throw new Error(`the database is not open: loadState is ${this.status.getState().loadState}`);
    }
    return this.database;
  }

  /** Stores all of the writes of `task`, or throws and stores none. */
  runTransaction(task: (transaction: DiaryTransaction) => void): void {
    const transaction = new DiaryTransaction(this.getDatabase(), this.clock.getNowMs());
    transaction.database.runTransaction(() => task(transaction));
    this.view.applyChanges(transaction.changes);
    if (transaction.hasQueuedRecords) {
      this.status.setState(({ editCount }) => ({ editCount: editCount + 1 }));
    }
  }

  // The edit methods return whether the edit was stored, and report a failure in `status`.

  setDayLogFields(date: LocalDate, fields: Partial<DayLogFields>): boolean {
    return this.setFields(`dayLog/${date}`, fields);
  }

  setProfileFields(fields: Partial<Profile>): boolean {
    return this.setFields('profile', fields);
  }

  saveEntity<Type extends EntityType>(type: Type, entity: EntityByType[Type]): boolean {
    return this.runEdit((transaction) => transaction.setValue(`${type}/${entity.id}`, entity));
  }

  deleteEntity(type: EntityType, id: string): boolean {
    return this.runEdit((transaction) => transaction.deleteValue(`${type}/${id}`));
  }

  private setFields(keyPrefix: string, fields: object): boolean {
    return this.runEdit((transaction) => {
      for (const [field, value] of Object.entries(fields)) {
        transaction.setValue(`${keyPrefix}/${field}`, value);
      }
    });
  }

  private runEdit(task: (transaction: DiaryTransaction) => void): boolean {
    try {
      this.runTransaction(task);
      return true;
    } catch (cause) {
      this.status.setState({ writeFailure: { cause } });
      return false;
    }
  }

  private scheduleHistoryBatch(loadedFromDate: LocalDate): void {
    const toDate = findLatestDateBefore(this.getDatabase(), loadedFromDate);
    this.status.setState({ loadState: toDate ? 'loadingHistory' : 'loaded', loadedFromDate });
    if (toDate === null) return;
    this.historyTimer = setTimeout(() => {
      this.runLoadStep(() => {
        const fromDate = addDays(toDate, -HISTORY_BATCH_DAYS);
        this.loadRecords('date BETWEEN ? AND ?', [fromDate, toDate]);
        this.scheduleHistoryBatch(fromDate);
      });
    });
  }

  private loadRecords(condition: string, dates: LocalDate[]): void {
    const records = selectRecords(this.getDatabase(), `WHERE deleted = 0 AND ${condition}`, dates);
    this.view.applyChanges(records.map((current) => ({ previous: undefined, current })));
  }

  private runLoadStep(step: () => void): void {
    try {
      step();
    } catch (loadError) {
      this.closeDatabase();
      this.status.setState({ loadState: 'failed', loadError });
    }
  }
}
