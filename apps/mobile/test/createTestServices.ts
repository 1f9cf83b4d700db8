import { mkdtempSync, rmSync, truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeServices } from '../dev/createFakeServices';
import { createNodeDatabases } from '../dev/nodeDatabases';
import { seedDiary, seedPremium } from '../dev/seedDevice';
import { DEFAULT_DATABASE_NAME } from '../src/state/diary/DiaryFiles';
import { createSettingsStore } from '../src/state/settingsStore';

export const TODAY = '2026-03-20';
export const TRUNCATED_SIZE_BYTES = 6000;

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'gout-test-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** One simulated phone: offline, in British English, at noon on TODAY, past onboarding. */
export function createTestServices({
  now = `${TODAY}T12:00:00Z`,
  timeZone = 'UTC',
  languageTag = 'en-GB',
  isFirstLaunch = false,
  isPremium = false,
  settings = {},
  diary = undefined,
} = {}) {
  const databaseDirectory = mkdtempSync(path.join(rootDirectory, 'device-'));
  const services = createFakeServices(createNodeDatabases(databaseDirectory));
  services.clock.setTime(now);
  services.clock.timeZone = timeZone;
  services.device.languageTag = languageTag;
  if (!isFirstLaunch) {
    createSettingsStore(services).setState({ disclaimerAccepted: true, ...settings });
  }
  if (isPremium) seedPremium(services);
  if (diary) seedDiary(services, diary);
  return { ...services, databaseDirectory };
}

/** Makes every later diary write fail inside SQLite, as it would on a full disk. */
export function blockDiaryWrites(services) {
  const database = services.databases.openDatabase(DEFAULT_DATABASE_NAME);
  database.executeScript(
    "CREATE TRIGGER blockWrites BEFORE INSERT ON syncQueue BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  database.close();
}

/** Makes the diary's database unreadable, and returns the path of its file. */
export function truncateDiaryFile({ databaseDirectory }) {
  const filePath = path.join(databaseDirectory, DEFAULT_DATABASE_NAME);
  truncateSync(filePath, TRUNCATED_SIZE_BYTES);
  return filePath;
}
