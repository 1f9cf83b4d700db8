import {
  buildDayLog,
  buildFlareLog,
  buildFoodEntry,
  buildLabResult,
} from '@gout/domain/test/builders';
import { readFileSync } from 'node:fs';
import {
  blockDiaryWrites,
  createTestServices,
  TODAY,
  truncateDiaryFile,
} from '../../../test/createTestServices';
import { Diary } from './Diary';
import { DEFAULT_DATABASE_NAME } from './DiaryFiles';
import { findRecord } from './recordTable';

jest.useFakeTimers();

function openDiary(services) {
  const diary = new Diary(services.databases, services.clock);
  diary.openDatabase(DEFAULT_DATABASE_NAME);
  return diary;
}

function mergeRecord(diary, key, value, updatedAt = 1) {
  diary.runTransaction((transaction) =>
    transaction.mergeRecord({ key, value, updatedAt, deleted: false }, 'server'),
  );
}

describe('writing', () => {
  it('stores an edit without waiting for the database to close', () => {
    const services = createTestServices();
    const fields = {
      flare: true,
      pain: 0,
      joints: ['left-knee'],
      redMeat: false,
      waterGlasses: null,
    };
    openDiary(services).setDayLogFields(TODAY, fields);
    expect(openDiary(services).view.getDayLog(TODAY)).toMatchObject(fields);
  });

  it('keeps a deletion after a restart', () => {
    const entry = buildFoodEntry(TODAY);
    const services = createTestServices({ diary: { foodEntries: [entry] } });
    openDiary(services).deleteEntity('foodEntry', entry.id);
    expect(openDiary(services).view.listFoodEntries()).toEqual([]);
  });

  it('advances updatedAt when the clock has moved backwards', () => {
    const services = createTestServices();
    const diary = openDiary(services);
    const firstEditMs = services.clock.getNowMs();
    diary.setDayLogFields(TODAY, { flare: true });
    services.clock.setTime(`${TODAY}T01:00:00Z`);
    diary.setDayLogFields(TODAY, { flare: false });
    expect(findRecord(diary.getDatabase(), `dayLog/${TODAY}/flare`).updatedAt).toBe(
      firstEditMs + 1,
    );
  });

  it('does not display an edit whose write failed', () => {
    const services = createTestServices();
    const diary = openDiary(services);
    blockDiaryWrites(services);
    diary.setDayLogFields(TODAY, { flare: true });
    expect(diary.view.isDayLogged(TODAY)).toBe(false);
  });

  it('does not store a record without its queue entry', () => {
    const services = createTestServices();
    const diary = openDiary(services);
    blockDiaryWrites(services);
    diary.setDayLogFields(TODAY, { flare: true });
    expect(openDiary(services).view.isDayLogged(TODAY)).toBe(false);
  });

  it('refuses a value outside its schema', () => {
    expect(openDiary(createTestServices()).setDayLogFields(TODAY, { pain: 11 })).toBe(false);
  });
});

describe('loading', () => {
  const dayLogs = [buildFlareLog('2024-11-05'), buildFlareLog('2025-11-05'), buildDayLog(TODAY)];

  it('loads only recent days before yielding', () => {
    const diary = openDiary(createTestServices({ diary: { dayLogs } }));
    expect(diary.view.listDayLogs()).toMatchObject([{ date: TODAY }]);
  });

  it('loads old lab results before yielding', () => {
    const labResults = [buildLabResult('2020-01-01', 8)];
    expect(openDiary(createTestServices({ diary: { labResults } })).view.listLabResults()).toEqual(
      labResults,
    );
  });

  it('keeps the same day of two different years', () => {
    const diary = openDiary(createTestServices({ diary: { dayLogs } }));
    jest.runAllTimers();
    expect(diary.view.listFlareLogs()).toMatchObject([
      { date: '2024-11-05' },
      { date: '2025-11-05' },
    ]);
  });

  it('keeps an edit made while the history loads', () => {
    const diary = openDiary(createTestServices({ diary: { dayLogs } }));
    diary.setDayLogFields('2024-11-05', { pain: 7 });
    jest.runAllTimers();
    expect(diary.view.getDayLog('2024-11-05')).toMatchObject({ flare: true, pain: 7 });
  });

  it('never writes to a truncated database', () => {
    const services = createTestServices({ diary: { dayLogs } });
    const filePath = truncateDiaryFile(services);
    const truncatedBytes = readFileSync(filePath);
    openDiary(services).setDayLogFields(TODAY, { flare: true });
    expect(readFileSync(filePath).equals(truncatedBytes)).toBe(true);
  });

  it('refuses a database from a newer app version', () => {
    const services = createTestServices();
    openDiary(services).getDatabase().executeScript('PRAGMA user_version = 99');
    expect(openDiary(services).status.getState().loadState).toBe('failed');
  });
});

describe('merging', () => {
  it('keeps a record of an unknown type', () => {
    const diary = openDiary(createTestServices());
    mergeRecord(diary, 'weight/1', { kilograms: 80 });
    expect(findRecord(diary.getDatabase(), 'weight/1').value).toEqual({ kilograms: 80 });
  });

  it('does not display a malformed record', () => {
    const diary = openDiary(createTestServices());
    mergeRecord(diary, 'labResult/1', { id: '1', date: 'yesterday' });
    expect(diary.view.listLabResults()).toEqual([]);
  });

  it('ignores an older version of a record', () => {
    const diary = openDiary(createTestServices());
    diary.setDayLogFields(TODAY, { waterGlasses: 5 });
    mergeRecord(diary, `dayLog/${TODAY}/waterGlasses`, 2, 1);
    expect(diary.view.getDayLog(TODAY).waterGlasses).toBe(5);
  });

  it('does not count a day as logged after its last field is purged', () => {
    const diary = openDiary(createTestServices());
    diary.setDayLogFields(TODAY, { flare: true });
    const record = findRecord(diary.getDatabase(), `dayLog/${TODAY}/flare`);
    diary.runTransaction((transaction) => transaction.purgeRecord(record));
    expect(diary.view.isDayLogged(TODAY)).toBe(false);
  });

  it('moves a food entry whose date changed', () => {
    const entry = buildFoodEntry(TODAY);
    const diary = openDiary(createTestServices({ diary: { foodEntries: [entry] } }));
    diary.saveEntity('foodEntry', { ...entry, date: '2026-03-19' });
    expect(diary.view.listFoodEntries()).toMatchObject([{ date: '2026-03-19' }]);
  });
});
