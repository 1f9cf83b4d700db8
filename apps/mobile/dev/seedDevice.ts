import {
  EMPTY_DAY_LOG_FIELDS,
  MS_PER_DAY,
  type DayLogFields,
  type FoodEntry,
  type LabResult,
  type LocalDate,
  type Medication,
  type Profile,
  type Recipe,
} from '@gout/domain';
import type { Services } from '../src/services/services';
import { Session } from '../src/state/account/Session';
import { Diary } from '../src/state/diary/Diary';
import { DEFAULT_DATABASE_NAME } from '../src/state/diary/DiaryFiles';
import { createEntitlementStore } from '../src/state/entitlement/entitlementStore';
import type { FakeServices } from './createFakeServices';

export type DayLogSeed = Partial<DayLogFields> & { date: LocalDate };

export interface DiarySeed {
  dayLogs?: DayLogSeed[];
  foodEntries?: FoodEntry[];
  labResults?: LabResult[];
  medications?: Medication[];
  recipes?: Recipe[];
  profile?: Partial<Profile>;
}

/** Lists the fields that a user would have tapped. A day with none is "Nothing to report". */
function listRecordedFields(dayLog: DayLogSeed): [string, unknown][] {
  const fields = Object.entries(EMPTY_DAY_LOG_FIELDS).flatMap(
    ([field, emptyValue]): [string, unknown][] => {
      const value = dayLog[field as keyof DayLogFields] ?? emptyValue;
      return JSON.stringify(value) === JSON.stringify(emptyValue) ? [] : [[field, value]];
    },
  );
  return fields.length > 0 ? fields : [['nothingToReport', true]];
}

/** Writes `seed` to the device's diary through the app's own storage code. */
export function seedDiary(
  { databases, clock }: Pick<Services, 'databases' | 'clock'>,
  seed: DiarySeed,
): void {
  const entitiesByType = {
    foodEntry: seed.foodEntries,
    labResult: seed.labResults,
    medication: seed.medications,
    recipe: seed.recipes,
  };
  const diary = new Diary(databases, clock);
  diary.openDatabase(DEFAULT_DATABASE_NAME);
  diary.runTransaction((transaction) => {
    for (const dayLog of seed.dayLogs ?? []) {
      for (const [field, value] of listRecordedFields(dayLog)) {
        transaction.setValue(`dayLog/${dayLog.date}/${field}`, value);
      }
    }
    for (const [type, entities = []] of Object.entries(entitiesByType)) {
      for (const entity of entities) transaction.setValue(`${type}/${entity.id}`, entity);
    }
    for (const [field, value] of Object.entries(seed.profile ?? {})) {
      transaction.setValue(`profile/${field}`, value);
    }
  });
  diary.closeDatabase();
}

/** Stores an active yearly purchase and its entitlement. */
export function seedPremium(services: FakeServices): void {
  const { productId } = services.billing.addActivePurchase('premium_yearly');
  const expiresAt = services.clock.getNowMs() + 365 * MS_PER_DAY;
  createEntitlementStore(services).setState({ premium: true, productId, expiresAt });
}

/** Stores a signed-in session whose token no real server accepts. */
export function seedSession(
  services: Pick<Services, 'keyValueStorage' | 'secureStorage'>,
): Promise<void> {
  const credentials = { token: 'sample-token', userId: 'sample-user' };
  return new Session(services).startSession(credentials, 'user@example.com');
}
