import { addDays } from '@gout/domain';
import { buildDayLog, buildLabResult, buildMedication } from '@gout/domain/test/builders';
import { execFileSync } from 'node:child_process';
import { renderReport } from '../apps/mobile/src/features/report/renderReport';
import { MESSAGES } from '../apps/mobile/src/i18n/createI18n';
import { launchChromium } from './launchChromium';

const PERIOD = { startDate: '2025-03-21', endDate: '2026-03-20' };
const EPISODE_INTERVAL_DAYS = 25;
const FLARE_FIELDS = {
  flare: true,
  pain: 8,
  joints: ['right-bigToe', 'left-ankle'],
  meds: ['allopurinol', 'colchicine', 'nsaid', 'steroid'],
};
const FIELDS_BY_CYCLE_DAY = {
  0: FLARE_FIELDS,
  1: FLARE_FIELDS,
  24: { alcoholDrinks: 3, redMeat: true, waterGlasses: 2 },
};

/** 12 months with 15 episodes, three trigger candidates, seven medications and nine dose changes. */
const DIARY = {
  dayLogs: Array.from({ length: 365 }, (_, index) =>
    buildDayLog(addDays(PERIOD.startDate, index), {
      meds: ['allopurinol'],
      waterGlasses: 8,
      ...FIELDS_BY_CYCLE_DAY[index % EPISODE_INTERVAL_DAYS],
    }),
  ),
  foodEntries: [],
  labResults: [9.4, 8.6, 7.7, 7.1, 6.4, 5.6].map((value, index) =>
    buildLabResult(addDays(PERIOD.startDate, index * 70), value),
  ),
  medications: [
    buildMedication('allopurinol', {
      doseHistory: [
        { date: '2025-03-21', dailyDoseMg: 100 },
        { date: '2025-03-28', dailyDoseMg: 200 },
        { date: '2025-10-01', dailyDoseMg: 300 },
      ],
    }),
    ...[
      ['febuxostat', '2025-05-01'],
      ['benzbromarone', '2025-07-15'],
      ['probenecid', '2025-11-01'],
    ].map(([id, date]) =>
      buildMedication(id, {
        doseHistory: [
          { date, dailyDoseMg: 80 },
          { date: addDays(date, 30), dailyDoseMg: 0 },
        ],
      }),
    ),
  ],
  profile: { targetMgDl: 6, patientName: 'Test Patient' },
};

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
});

afterAll(() => browser.close());

async function printReport(diary, { language = 'en', regionCode = 'GB' } = {}) {
  await page.setContent(
    renderReport(diary, { period: PERIOD, language, regionCode, labUnit: 'mg/dL' }),
  );
  return page.pdf({ preferCSSPageSize: true });
}

function runPdfToText(pdf, option) {
  return execFileSync('pdftotext', [option, '-', '-'], { input: pdf, encoding: 'utf8' });
}

/** pdftotext ends each page with a form feed. */
function extractPageTexts(pdf) {
  return runPdfToText(pdf, '-layout')
    .split('\f')
    .slice(0, -1)
    .map((text) => text.replace(/\s+/g, ' ').trim());
}

describe.each([
  ['en', 'Gout report', '300 mg/day'],
  ['fr', 'Rapport de suivi de la goutte', '300 mg/jour'],
  ['es', 'Informe de gota', '300 mg/día'],
  ['de', 'Gichtbericht', '300 mg/Tag'],
  ['zh-Hans', '痛风报告', '每日 300 mg'],
  ['zh-Hant', '痛風報告', '每日 300 mg'],
])('a report in %s', (language, title, dose) => {
  describe.each([
    ['A4', 'GB'],
    ['Letter', 'US'],
  ])('on %s', (_paperName, regionCode) => {
    const { diary, insights, report } = MESSAGES[language];
    let pageTexts;

    beforeAll(async () => {
      pageTexts = extractPageTexts(await printReport(DIARY, { language, regionCode }));
    });

    it('has the whole summary on page one', () => {
      const expectedTexts = [
        title,
        'Test Patient',
        report.pdf.latestUrate,
        diary.medications.allopurinol,
        dose,
        report.pdf.loggedDays,
        report.pdf.trend,
        insights.factors.alcohol,
        insights.strength.strong,
      ];
      for (const text of expectedTexts) expect(pageTexts[0]).toContain(text);
      expect(pageTexts[0]).toMatch(/5[.,]6 mg\/dL/);
    });

    it('lists the pain of all 15 episodes after page one', () => {
      const text = pageTexts.slice(1).join(' ');
      expect(text.match(/8\/10/g)).toHaveLength(15);
    });

    it('lists all 6 lab results after page one', () => {
      const text = pageTexts.slice(1).join(' ');
      expect(text.match(/mg\/dL/g)).toHaveLength(6);
    });

    it('has no blank page', () => {
      expect(pageTexts).not.toContain('');
    });
  });
});

it.each([
  ['DE', 595],
  ['TW', 595],
  ['US', 612],
])('prints for region %s on paper that is %d pt wide', async (regionCode, expected) => {
  const pdf = await printReport(DIARY, { regionCode });
  const [, width] = runPdfToText(pdf, '-bbox').match(/<page width="([\d.]+)"/);
  expect(Math.round(width)).toBe(expected);
});

it('prints a patient name that contains markup as typed', async () => {
  const profile = { targetMgDl: 6, patientName: "<b>O'Neil & Co</b>" };
  const [text] = extractPageTexts(await printReport({ ...DIARY, profile }));
  expect(text).toContain("<b>O'Neil & Co</b>");
});

it('prints a medication name that contains markup as typed', async () => {
  const medications = [{ ...DIARY.medications[0], id: 'custom', customName: '<i>A&B</i>' }];
  const [text] = extractPageTexts(await printReport({ ...DIARY, medications }));
  expect(text).toContain('<i>A&B</i> 300 mg/day');
});

it('replaces the chart with a message if there are no lab results', async () => {
  const [text] = extractPageTexts(await printReport({ ...DIARY, labResults: [] }));
  expect(text).toContain('Urate, flares and dose changes No results recorded');
});

it('prints the last dose of a stopped medication', async () => {
  const [text] = extractPageTexts(await printReport(DIARY));
  expect(text).toContain('Febuxostat stopped since 31 May 2025 (was 80 mg/day)');
});

it.each([
  ['a band for each episode', '.chart .flare', 15],
  ['one label for dose changes that are a week apart', '.chart .dose-label', 8],
])('draws %s', async (_description, selector, expectedCount) => {
  await printReport(DIARY);
  expect(await page.$$(selector)).toHaveLength(expectedCount);
});
