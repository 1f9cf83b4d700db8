import type { LocalDate } from '@gout/domain';
import { createStore, type StoreApi } from 'zustand';
import type { Unsubscribe } from '../services/device';
import type { Services } from '../services/services';
import { catchWriteErrors } from './createPersistedStore';
import { Diary } from './diary/Diary';
import { DiaryFiles } from './diary/DiaryFiles';
import { createEntitlementStore, type Entitlement } from './entitlementStore';
import { createSettingsStore, type Settings } from './settingsStore';
import { getToday, trackToday } from './todayStore';

/** All state of one App instance. There is no module-level state, so tests can run several. */
export interface AppStores {
  settings: StoreApi<Settings>;
  entitlement: StoreApi<Entitlement>;
  today: StoreApi<LocalDate>;
  diary: Diary;
  diaryFiles: DiaryFiles;
  /** Changes each time that a persisted store could not be saved. */
  keyValueWriteFailure: StoreApi<{ cause?: unknown }>;
}

export function createAppStores(platformServices: Services): AppStores {
  const keyValueWriteFailure = createStore<{ cause?: unknown }>(() => ({}));
  const keyValueStorage = catchWriteErrors(platformServices.keyValueStorage, (cause) =>
    keyValueWriteFailure.setState({ cause }),
  );
  const services = { ...platformServices, keyValueStorage };
  const diary = new Diary(services.databases, services.clock);
  return {
    settings: createSettingsStore(services),
    entitlement: createEntitlementStore(services),
    today: createStore(() => getToday(services.clock)),
    diary,
    diaryFiles: new DiaryFiles(diary, services),
    keyValueWriteFailure,
  };
}

/** Opens the diary and starts the background tasks. The returned function stops them. */
export function startAppStores(stores: AppStores, services: Services): Unsubscribe {
  stores.diaryFiles.openActiveFile();
  const stopTrackingToday = trackToday(stores.today, services.clock, services.device);
  return () => {
    stopTrackingToday();
    stores.diary.closeDatabase();
  };
}
