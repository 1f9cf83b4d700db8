import type { LocalDate } from '@gout/domain';
import { createStore, type StoreApi } from 'zustand';
import { ApiClient } from '../services/apiClient';
import type { Unsubscribe } from '../services/device';
import type { Services } from '../services/services';
import { Account } from './account/Account';
import { Session } from './account/Session';
import { catchWriteErrors } from './createPersistedStore';
import { Diary } from './diary/Diary';
import { DiaryFiles } from './diary/DiaryFiles';
import { Entitlements } from './entitlement/Entitlements';
import { createSettingsStore, type Settings } from './settingsStore';
import { SyncClient } from './sync/SyncClient';
import { SyncScheduler } from './sync/SyncScheduler';
import { getToday, trackToday } from './todayStore';

/** All state of one App instance. There is no module-level state, so tests can run several. */
export interface AppStores {
  settings: StoreApi<Settings>;
  entitlements: Entitlements;
  today: StoreApi<LocalDate>;
  diary: Diary;
  diaryFiles: DiaryFiles;
  apiClient: ApiClient;
  session: Session;
  account: Account;
  syncClient: SyncClient;
  syncScheduler: SyncScheduler;
  /** Changes each time that a persisted store could not be saved. */
  keyValueWriteFailure: StoreApi<{ cause?: unknown }>;
}

export function createAppStores(platformServices: Services): AppStores {
  const keyValueWriteFailure = createStore<{ cause?: unknown }>(() => ({}));
  const keyValueStorage = catchWriteErrors(platformServices.keyValueStorage, (cause) =>
    keyValueWriteFailure.setState({ cause }),
  );
  const services = { ...platformServices, keyValueStorage };
  const { clock, documents } = services;
  const settings = createSettingsStore(services);
  const diary = new Diary(services.databases, clock);
  const diaryFiles = new DiaryFiles(diary, services);
  const apiClient = new ApiClient(services.network);
  const session = new Session(services);
  const entitlements = new Entitlements(services, session, apiClient);
  const syncClient = new SyncClient(diary, session, apiClient, clock);
  const baseStores = { settings, diary, diaryFiles, apiClient, session, entitlements, syncClient };
  return {
    ...baseStores,
    today: createStore(() => getToday(clock)),
    account: new Account({ ...baseStores, documents }),
    syncScheduler: new SyncScheduler({ ...baseStores, clock }),
    keyValueWriteFailure,
  };
}

/** Opens the diary and starts the background tasks. The returned function stops them. */
export function startAppStores(stores: AppStores, services: Services): Unsubscribe {
  const { diary, diaryFiles, entitlements, session, syncScheduler } = stores;
  const { clock, device, network } = services;

  async function refreshFromServer(): Promise<void> {
    // The refresh links a purchase to the account, which /sync requires.
    await entitlements.refreshEntitlement();
    await syncScheduler.syncDiary();
  }

  diaryFiles.openActiveFile();
  const subscriptions = [
    trackToday(stores.today, clock, device),
    entitlements.trackPurchases(),
    syncScheduler.startScheduling(),
    device.addForegroundListener((isInForeground) => {
      // Timers stop in the background, so a debounced edit is sent on leaving.
      void (isInForeground ? refreshFromServer() : syncScheduler.syncDiary());
    }),
    network.addConnectivityListener((isOnline) => {
      if (isOnline) void refreshFromServer();
    }),
    session.state.subscribe((current, previous) => {
      if (current.status !== previous.status) void refreshFromServer();
    }),
  ];
  void session.reconcileStorage();
  void refreshFromServer();
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    diary.closeDatabase();
  };
}
