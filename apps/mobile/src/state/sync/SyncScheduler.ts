import { createStore } from 'zustand';
import type { Clock, Unsubscribe } from '../../services/device';
import type { Session } from '../account/Session';
import { coalesceRuns } from '../coalesceRuns';
import type { Diary } from '../diary/Diary';
import type { Entitlements } from '../entitlement/Entitlements';
import type { SyncClient, SyncError, SyncOutcome } from './SyncClient';

const DEBOUNCE_MS = 2_000;
const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last attempt failed, or null if it did not. */
  error: SyncError | null;
}

interface SchedulerDependencies {
  clock: Clock;
  diary: Diary;
  entitlements: Entitlements;
  session: Session;
  syncClient: SyncClient;
}

/** Runs `SyncClient` after edits and on request, and retries failures with exponential backoff. */
export class SyncScheduler {
  readonly status = createStore<SyncStatus>(() => ({ isSyncing: false, error: null }));
  /** Does nothing unless the user is signed in, has premium, and the diary is fully loaded. */
  readonly syncDiary = coalesceRuns(() => this.runSync());
  private isStarted = false;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: SchedulerDependencies) {}

  startScheduling(): Unsubscribe {
    const { diary, entitlements, session, syncClient } = this.dependencies;
    this.isStarted = true;
    const unsubscribeFromDiary = diary.status.subscribe((current, previous) => {
      if (current.loadState !== previous.loadState) this.scheduleSync(0);
      else if (current.editCount !== previous.editCount) this.scheduleSync(DEBOUNCE_MS);
    });
    const unsubscribeFromEntitlement = entitlements.state.subscribe((current, previous) => {
      if (current.premium !== previous.premium) this.scheduleSync(0);
    });
    const unsubscribeFromSession = session.state.subscribe((current, previous) => {
      if (current.status !== previous.status) this.status.setState({ error: null });
    });
    return () => {
      this.isStarted = false;
      clearTimeout(this.timer);
      syncClient.cancelRequest();
      unsubscribeFromDiary();
      unsubscribeFromEntitlement();
      unsubscribeFromSession();
    };
  }

  private canSync(): boolean {
    const { diary, entitlements, session } = this.dependencies;
    return (
      this.isStarted &&
      session.isSignedIn() &&
      entitlements.state.getState().premium &&
      diary.status.getState().loadState === 'loaded'
    );
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.canSync()) this.timer = setTimeout(this.syncDiary, delayMs);
  }

  private async runSync(): Promise<void> {
    const { clock, entitlements, session } = this.dependencies;
    if (!this.canSync()) return;
    clearTimeout(this.timer);
    const outcome = await this.syncAllBatches();
    if (outcome === 'complete') session.state.setState({ syncCompletedAt: clock.getNowMs() });
    if (outcome === 'complete' || outcome === 'cancelled') {
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      this.status.setState({ isSyncing: false, error: null });
      return;
    }
    // The refresh either links this phone's purchase to the account or ends premium.
    if (outcome === 'entitlementRequired') await entitlements.refreshEntitlement();
    this.status.setState({ isSyncing: false, error: outcome });
    this.scheduleSync(this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private async syncAllBatches(): Promise<Exclude<SyncOutcome, 'hasMore'>> {
    while (this.canSync()) {
      // Set for each batch, so that subscribers can display the shrinking queue.
      this.status.setState({ isSyncing: true });
      const outcome = await this.dependencies.syncClient.syncBatch();
      if (outcome !== 'hasMore') return outcome;
    }
    return 'cancelled';
  }
}
