import {
  buildDayLog,
  buildFlareLog,
  buildFoodEntry,
  buildLabResult,
  buildMedication,
} from '@gout/domain/test/builders';
import { createReportData } from './reportData';
import { getReportPeriod, listDates } from './reportPeriod';

const MARCH = { startDate: '2026-03-01', endDate: '2026-03-31' };

function createMarchReport(diary) {
  const profile = { targetMgDl: 6, patientName: '' };
  return createReportData(
    { dayLogs: [], foodEntries: [], labResults: [], medications: [], profile, ...diary },
    MARCH,
    'mg/dL',
  );
}

function buildDailyMedication(id, dosesByDate) {
  const doseHistory = Object.entries(dosesByDate).map(([date, dailyDoseMg]) => ({
    date,
    dailyDoseMg,
  }));
  return buildMedication(id, { doseHistory });
}

it('starts a period on the day after the same date 3 months ago', () => {
  expect(getReportPeriod('2026-03-20', 3)).toEqual({
    startDate: '2025-12-21',
    endDate: '2026-03-20',
  });
});

it('counts each day of the period with a day log or a food entry once', () => {
  const dayLogs = [buildDayLog('2026-02-28'), buildDayLog('2026-03-01')];
  const foodEntries = [buildFoodEntry('2026-03-01'), buildFoodEntry('2026-03-31')];
  expect(createMarchReport({ dayLogs, foodEntries }).loggedDayCount).toBe(2);
});

describe('an episode that crosses the start of the period', () => {
  const dayLogs = [buildFlareLog('2026-02-28'), buildFlareLog('2026-03-01')];

  it('is listed whole', () => {
    expect(createMarchReport({ dayLogs }).episodes).toMatchObject([{ startDate: '2026-02-28' }]);
  });

  it('counts only its flare days in the period', () => {
    expect(createMarchReport({ dayLogs }).flareDayCount).toBe(1);
  });
});

describe('a result from before the period', () => {
  const labResults = [buildLabResult('2025-11-01', 7.2)];

  it('can be the latest reading', () => {
    expect(createMarchReport({ labResults }).latestReading.value).toBe(7.2);
  });

  it('is omitted from the chart', () => {
    expect(createMarchReport({ labResults }).urateSeries.readings).toEqual([]);
  });
});

it('marks a result that follows a flare from before the period', () => {
  const { latestReading } = createMarchReport({
    dayLogs: [buildFlareLog('2026-02-25')],
    labResults: [buildLabResult('2026-03-02', 5)],
  });
  expect(latestReading.isNearFlare).toBe(true);
});

it('compares the days taken with the days between the start and the stop', () => {
  const { medicationSummaries } = createMarchReport({
    medications: [buildDailyMedication('allopurinol', { '2026-03-11': 100, '2026-03-21': 0 })],
    dayLogs: [buildDayLog('2026-03-01'), buildDayLog('2026-03-12', { meds: ['allopurinol'] })],
  });
  expect(medicationSummaries).toMatchObject([{ takenDayCount: 1, totalDayCount: 10 }]);
});

it('adds a day taken before the first recorded dose to the total', () => {
  const { medicationSummaries } = createMarchReport({
    medications: [buildDailyMedication('allopurinol', { '2026-03-31': 100 })],
    dayLogs: ['2026-03-30', '2026-03-31'].map((date) =>
      buildDayLog(date, { meds: ['allopurinol'] }),
    ),
  });
  expect(medicationSummaries).toMatchObject([{ takenDayCount: 2, totalDayCount: 2 }]);
});

it('orders medications as current, stopped, without a daily dose', () => {
  const { medicationSummaries } = createMarchReport({
    medications: [
      buildDailyMedication('allopurinol', { '2026-01-01': 300, '2026-03-10': 0 }),
      buildDailyMedication('febuxostat', { '2026-03-10': 80 }),
    ],
    dayLogs: [buildDayLog('2026-03-12', { meds: ['colchicine'] })],
  });
  expect(medicationSummaries.map(({ id }) => id)).toEqual([
    'febuxostat',
    'allopurinol',
    'colchicine',
  ]);
});

it('omits a medication that was stopped before the period', () => {
  const medications = [buildDailyMedication('allopurinol', { '2026-01-01': 100, '2026-02-01': 0 })];
  expect(createMarchReport({ medications }).medicationSummaries).toEqual([]);
});

it('does not count the days before the first diary entry as unmarked', () => {
  const { medicationSummaries } = createMarchReport({
    medications: [buildDailyMedication('allopurinol', { '2020-01-01': 300 })],
    dayLogs: [buildDayLog('2026-03-30', { meds: ['allopurinol'] })],
  });
  expect(medicationSummaries).toMatchObject([{ takenDayCount: 1, totalDayCount: 2 }]);
});

it('lists a medication that was stopped in the period before the first diary entry', () => {
  const { medicationSummaries } = createMarchReport({
    medications: [buildDailyMedication('allopurinol', { '2026-01-01': 300, '2026-03-10': 0 })],
    dayLogs: [buildDayLog('2026-03-30')],
  });
  expect(medicationSummaries).toMatchObject([{ id: 'allopurinol' }]);
});

it('orders daily medications as urate-lowering, anti-inflammatory, custom', () => {
  const medications = ['custom-1', 'colchicine', 'febuxostat'].map((id) =>
    buildDailyMedication(id, { '2026-01-01': 1 }),
  );
  const { medicationSummaries } = createMarchReport({ medications });
  expect(medicationSummaries.map(({ id }) => id)).toEqual(['febuxostat', 'colchicine', 'custom-1']);
});

it('keeps the three trigger candidates with the highest lift', () => {
  const exposures = { alcoholDrinks: 1, redMeat: true, waterGlasses: 2 };
  const fieldsByIndex = {
    2: { redMeat: true },
    9: exposures,
    10: { flare: true },
    19: exposures,
    20: { flare: true },
  };
  const dayLogs = listDates(MARCH).map((date, index) =>
    buildDayLog(date, { waterGlasses: 8, ...fieldsByIndex[index] }),
  );
  const foodEntries = dayLogs.map(({ date, alcoholDrinks }) =>
    buildFoodEntry(date, {
      snapshot: { category: 'fish', verdict: alcoholDrinks ? 'high' : 'safe' },
    }),
  );
  const { triggers } = createMarchReport({ dayLogs, foodEntries });
  expect(triggers.map(({ factor }) => factor)).toEqual(['alcohol', 'lowWater', 'fish']);
});
