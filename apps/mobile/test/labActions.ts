import { renderApp } from './renderApp';
import { openTab } from './userActions';
import { DEFAULT_DATABASE_NAME } from '../src/state/diary/DiaryFiles';
import { selectRecords } from '../src/state/diary/recordTable';

export async function openLabs({ isPremium = false, ...diary } = {}) {
  const services = await renderApp({ isPremium, diary, settings: { labUnit: 'mg/dL' } });
  await openTab('Labs');
  return services;
}

export function listStoredResults({ databases }) {
  const database = databases.openDatabase(DEFAULT_DATABASE_NAME);
  const records = selectRecords(database, "WHERE key LIKE 'labResult/%' AND deleted = 0", []);
  database.close();
  return records.map(({ value }) => value);
}
