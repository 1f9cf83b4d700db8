import { buildLabResult, buildRecipe } from '@gout/domain/test/builders';
import { createSampleDiary } from '../../../dev/sampleDiary';
import { blockDiaryWrites, TODAY } from '../../../test/createTestServices';
import { buildPickedFile, exportText, openTestDiary } from '../../../test/diaryTransfer';
import { selectRecords } from '../diary/recordTable';
import { applyDataDeletion } from '../sync/applyResponse';
import { countQueuedRecords } from '../sync/syncQueue';
import { importDiaryFile } from './importDiaryFile';

const WATER_RECORD = {
  key: `dayLog/${TODAY}/waterGlasses`,
  value: 3,
  updatedAt: 1,
  deleted: false,
};

function buildFileText(fields = {}) {
  return JSON.stringify({
    format: 'gout-food-tracker-diary',
    version: 1,
    records: [WATER_RECORD],
    ...fields,
  });
}

function importText({ diary }, text) {
  return importDiaryFile(diary, buildPickedFile(text));
}

function listStoredRecords({ diary }) {
  return selectRecords(diary.getDatabase(), 'ORDER BY key');
}

function readView({ diary: { view } }) {
  return [
    view.listDayLogs(),
    view.listFoodEntries(),
    view.listLabResults(),
    view.listMedications(),
    view.listRecipes(),
    view.getProfile(),
  ];
}

it('restores the same diary after export and deletion', async () => {
  const phone = openTestDiary({
    diary: {
      ...createSampleDiary({ today: TODAY, dayCount: 100 }),
      recipes: [buildRecipe({ name: '番茄湯' })],
      profile: { targetMgDl: 5, patientName: 'Zoë' },
    },
  });
  const text = await exportText(phone, 'json');
  const expected = readView(phone);
  phone.diaryFiles.deleteAllFiles();
  expect(listStoredRecords(phone)).toEqual([]);

  await importText(phone, text);
  expect(phone.diary.view.listDayLogs()).toHaveLength(100);
  expect(readView(phone)).toEqual(expected);
  expect(await exportText(phone, 'json')).toBe(text);
});

it('queues an imported record for upload', async () => {
  const phone = openTestDiary();
  await importText(phone, buildFileText());
  expect(countQueuedRecords(phone.diary.getDatabase())).toBe(1);
});

it('keeps an imported record when an earlier deletion on another device is synced', async () => {
  const phone = openTestDiary({ diary: { dayLogs: [{ date: TODAY, waterGlasses: 8 }] } });
  const dataDeletedAt = Date.parse(`${TODAY}T13:00:00Z`);
  phone.services.clock.setTime(`${TODAY}T14:00:00Z`);
  await importText(phone, await exportText(phone, 'json'));

  const nowMs = phone.services.clock.getNowMs();
  phone.diary.runTransaction((transaction) =>
    applyDataDeletion(transaction, { dataDeletedAt, serverTime: nowMs }, nowMs),
  );
  expect(phone.diary.view.getDayLog(TODAY).waterGlasses).toBe(8);
});

it('changes nothing when a file is imported twice', async () => {
  const phone = openTestDiary();
  expect(await importText(phone, buildFileText())).toMatchObject({ changedRecordCount: 1 });
  expect(await importText(phone, buildFileText())).toMatchObject({ changedRecordCount: 0 });
});

it.each([
  ['older', -1, 8],
  ['newer', 1, 3],
])('keeps the later value when the imported record is %s', async (_, offsetMs, expected) => {
  const phone = openTestDiary({ diary: { dayLogs: [{ date: TODAY, waterGlasses: 8 }] } });
  const updatedAt = listStoredRecords(phone)[0].updatedAt + offsetMs;
  await importText(phone, buildFileText({ records: [{ ...WATER_RECORD, value: 3, updatedAt }] }));
  expect(phone.diary.view.getDayLog(TODAY).waterGlasses).toBe(expected);
});

it('does not restore a deleted record when an older file follows a newer one', async () => {
  const labResult = buildLabResult(TODAY, 7);
  const source = openTestDiary({ diary: { labResults: [labResult] } });
  const olderText = await exportText(source, 'json');
  source.diary.deleteEntity('labResult', labResult.id);

  const target = openTestDiary();
  await importText(target, await exportText(source, 'json'));
  await importText(target, olderText);
  expect(target.diary.view.listLabResults()).toEqual([]);
});

it.each([
  ['an unknown record type', { key: 'weight/1', value: { kilograms: 80 } }],
  ['a value that this version cannot read', { value: 25 }],
])('exports and imports %s', async (_, fields) => {
  const record = { ...WATER_RECORD, ...fields };
  const source = openTestDiary();
  source.diary.runTransaction((transaction) => transaction.mergeRecord(record, 'server'));

  const target = openTestDiary();
  await importText(target, await exportText(source, 'json'));
  expect(listStoredRecords(target)).toMatchObject([record]);
});

it.each([
  ['a byte order mark', `\ufeff${buildFileText()}`],
  [
    'indentation and CRLF',
    JSON.stringify(JSON.parse(buildFileText()), null, 4).replaceAll('\n', '\r\n'),
  ],
])('imports a file with %s', async (_, text) => {
  const phone = openTestDiary();
  await importText(phone, text);
  expect(listStoredRecords(phone)).toMatchObject([WATER_RECORD]);
});

it.each([
  ['an empty file', 'truncated', ''],
  ['a file without its end', 'truncated', buildFileText().slice(0, -10)],
  ['a file without records', 'truncated', buildFileText({ records: undefined })],
  ['a PDF', 'foreign', '%PDF-1.7'],
  ['JSON of another app', 'foreign', '{"version":1,"records":[]}'],
  ['JSON null', 'foreign', 'null'],
  ['version 2', 'newerVersion', buildFileText({ version: 2 })],
])('rejects %s as %s', async (_, status, text) => {
  const phone = openTestDiary();
  expect(await importText(phone, text)).toEqual({ status });
  expect(listStoredRecords(phone)).toEqual([]);
});

it.each([
  { value: 21 },
  { key: 'dayLog/2026-02-30/waterGlasses' },
  { updatedAt: '1' },
  { updatedAt: Number.MAX_SAFE_INTEGER },
])('imports nothing if the second record has %j', async (fields) => {
  const phone = openTestDiary();
  const text = buildFileText({ records: [WATER_RECORD, { ...WATER_RECORD, ...fields }] });
  expect(await importText(phone, text)).toEqual({ status: 'invalidRecord', recordNumber: 2 });
  expect(listStoredRecords(phone)).toEqual([]);
});

it.each(['en-GB', 'de-DE'])('recognizes the CSV export of %s', async (languageTag) => {
  const phone = openTestDiary({ languageTag });
  expect(await importText(phone, await exportText(phone, 'csv'))).toEqual({ status: 'csvExport' });
});

it('rejects a file over 60 MB without reading it', async () => {
  const file = { sizeBytes: 60_000_001, readText: jest.fn() };
  expect(await importDiaryFile(openTestDiary().diary, file)).toEqual({ status: 'oversized' });
  expect(file.readText).not.toHaveBeenCalled();
});

it('reports a failed read', async () => {
  const file = { sizeBytes: 1, readText: () => Promise.reject(new Error('permission denied')) };
  expect(await importDiaryFile(openTestDiary().diary, file)).toEqual({ status: 'readFailed' });
});

it('rolls back after a failed write', async () => {
  const phone = openTestDiary();
  blockDiaryWrites(phone.services);
  expect(await importText(phone, buildFileText())).toEqual({ status: 'writeFailed' });
  expect(listStoredRecords(phone)).toEqual([]);
});
