import type { ApiClient, ApiError } from '../../services/apiClient';
import type { Clock } from '../../services/device';
import type { Session } from '../account/Session';
import type { Diary } from '../diary/Diary';
import { applyDataDeletion, applySyncResponse } from './applyResponse';
import { selectBatch } from './syncQueue';
import { bindDiary, readSyncState } from './syncState';

export type SyncError = Exclude<ApiError, 'cancelled'>;
export type SyncOutcome = 'complete' | 'hasMore' | 'cancelled' | SyncError;

/** Performs single `/sync` requests. `SyncScheduler` decides when. */
export class SyncClient {
  private requestController: AbortController | undefined;
  /** A rejected record stays queued. It is sent again after its next edit or the next launch. */
  private readonly rejectedUpdatedAtByKey = new Map<string, number>();

  constructor(
    private readonly diary: Diary,
    private readonly session: Session,
    private readonly apiClient: ApiClient,
    private readonly clock: Clock,
  ) {}

  /** Uploads one batch and applies one page. Cancels the previous request if it is in flight. */
  async syncBatch(): Promise<SyncOutcome> {
    this.cancelRequest();
    this.requestController = new AbortController();
    // ApiClient returns its failures, so only SQLite can throw.
    return this.exchangeRecords(this.requestController.signal).catch(() => 'storageFailed');
  }

  /** The response of the request in flight, if any, is ignored. */
  cancelRequest(): void {
    this.requestController?.abort();
  }

  private async exchangeRecords(signal: AbortSignal): Promise<SyncOutcome> {
    const { diary, rejectedUpdatedAtByKey } = this;
    if (!this.claimDiary()) return 'cancelled';
    const database = diary.getDatabase();
    const { lastSyncedAt, dataDeletedAt } = readSyncState(database);
    const changes = selectBatch(database, rejectedUpdatedAtByKey);
    const sentAt = this.clock.getNowMs();
    const result = await this.session.authorizeRequest((token) =>
      this.apiClient.syncRecords({ lastSyncedAt, dataDeletedAt, changes }, token, signal),
    );
    if (signal.aborted) return 'cancelled';
    if (!result.isOk) return result.error;

    const response = result.value;
    if ('dataDeletedAt' in response) {
      diary.runTransaction((transaction) => applyDataDeletion(transaction, response, sentAt));
      return 'hasMore';
    }
    diary.runTransaction((transaction) => applySyncResponse(transaction, response, changes));
    for (const { key, updatedAt } of changes) {
      if (response.rejectedKeys.includes(key)) rejectedUpdatedAtByKey.set(key, updatedAt);
    }
    const hasUnsentRecords = selectBatch(database, rejectedUpdatedAtByKey, 1).length > 0;
    return response.hasMore || hasUnsentRecords ? 'hasMore' : 'complete';
  }

  /** Returns whether the open diary belongs to the session's account. */
  private claimDiary(): boolean {
    const { userId } = this.session.state.getState();
    if (userId === null) return false;
    const ownerId = readSyncState(this.diary.getDatabase()).userId;
    if (ownerId !== null && ownerId !== userId) {
      this.session.expireSession();
      return false;
    }
    // A diary that replaces an unreadable one during a session starts without an owner.
    if (ownerId === null) bindDiary(this.diary, userId, 0);
    return true;
  }
}
