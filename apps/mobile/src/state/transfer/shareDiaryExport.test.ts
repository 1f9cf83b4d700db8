import {
  buildFoodEntry,
  buildLabResult,
  buildMedication,
  buildRecipe,
} from '@gout/domain/test/builders';
import Papa from 'papaparse';
import { TODAY } from '../../../test/createTestServices';
import { exportText, openTestDiary } from '../../../test/diaryTransfer';

async function exportCsvRows(diary) {
  return Papa.parse(await exportText(openTestDiary({ diary }), 'csv'), { header: true }).data;
}

it('writes a CSV row for each kind of record, in date order', async () => {
  const doseHistory = [{ date: '2026-03-01', dailyDoseMg: 300 }];
  const rows = await exportCsvRows({
    dayLogs: [{ date: '2026-03-04', flare: true, pain: 7, meds: ['custom-1'] }],
    foodEntries: [buildFoodEntry('2026-03-03', { quantity: 2, snapshot: { name: '蝦, "raw"' } })],
    labResults: [buildLabResult('2026-03-02', 7.06, { enteredValue: 420, enteredUnit: 'umol/L' })],
    medications: [buildMedication('custom-1', { customName: 'Zyloric', doseHistory })],
    recipes: [buildRecipe({ name: 'Stew' })],
  });
  expect(rows).toMatchObject([
    { Date: '', Type: 'Recipe', Name: 'Stew', Ingredients: 'tomato 400 g' },
    { Date: '2026-03-01', Type: 'Medicine', Name: 'Zyloric', Amount: '300', Unit: 'mg/day' },
    { Date: '2026-03-02', Type: 'Lab result', Amount: '420', 'Uric acid (mg/dL)': '7.06' },
    { Date: '2026-03-03', Type: 'Food', Name: '蝦, "raw"', 'Purines (mg)': '100' },
    { Date: '2026-03-04', Type: 'Day', 'Pain (0-10)': '7', 'Medicines taken': 'Zyloric' },
  ]);
});

it('omits pain and joints while the flare toggle is off', async () => {
  const rows = await exportCsvRows({ dayLogs: [{ date: TODAY, pain: 7, joints: ['left-knee'] }] });
  expect(rows).toMatchObject([{ Flare: 'no', 'Pain (0-10)': '', Joints: '' }]);
});

it('waits for the history that the free tier hides', async () => {
  const rows = await exportCsvRows({ dayLogs: [{ date: '2020-01-01' }, { date: '2023-01-01' }] });
  expect(rows).toMatchObject([{ Date: '2020-01-01' }, { Date: '2023-01-01' }]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsoup'])('escapes the formula %j', async (name) => {
  const rows = await exportCsvRows({ recipes: [buildRecipe({ name })] });
  expect(rows).toMatchObject([{ Name: `'${name}` }]);
});

it('writes a CSV row for each profile field that the user has set', async () => {
  const rows = await exportCsvRows({ profile: { patientName: 'Test Patient', targetMgDl: 5 } });
  expect(rows).toMatchObject([{ Name: 'Test Patient' }, { 'Uric acid (mg/dL)': '5' }]);
});

it('starts the CSV with a byte order mark', async () => {
  expect(await exportText(openTestDiary(), 'csv')).toMatch(/^\ufeffDate,Type,/);
});

it.each([
  ['es-MX', ',6.8,mg/dL,'],
  ['de-DE', ';6,8;mg/dL;'],
])('uses the spreadsheet separators of %s', async (languageTag, expected) => {
  const phone = openTestDiary({ languageTag, diary: { labResults: [buildLabResult(TODAY, 6.8)] } });
  expect(await exportText(phone, 'csv')).toContain(expected);
});

it('shares no partial file if the diary closes while its history loads', async () => {
  const phone = openTestDiary({ diary: { dayLogs: [{ date: '2020-01-01' }] } });
  const pendingExport = exportText(phone, 'csv');
  phone.diary.closeDatabase();

  await expect(pendingExport).rejects.toThrow('loadState is closed');
  expect(phone.services.documents.sharedFiles).toEqual([]);
});
