import { MIN_TRIGGER_EPISODES, MIN_TRIGGER_LOGGED_DAYS, TRIGGER_WINDOW_HOURS } from '@gout/domain';
import { describeInsight } from '../../i18n/describeInsight';
import { html, type Html } from './html';
import type { ReportData } from './reportData';
import {
  formatDailyDose,
  renderNote,
  renderNoWrap,
  renderSection,
  renderTable,
  type ReportLocale,
} from './reportElements';
import { listDates } from './reportPeriod';

export function renderLatestUrate(
  { latestReading, urateSeries, period }: ReportData,
  { t, formatter }: ReportLocale,
): Html {
  const title = t('report.pdf.latestUrate');
  if (latestReading === undefined) return renderSection(title, t('report.pdf.noResults'));

  const { target, unit } = urateSeries;
  const date = formatter.formatDate(latestReading.date);
  const dateText =
    latestReading.date < period.startDate ? t('report.pdf.beforePeriod', { date }) : date;
  return renderSection(
    title,
    html`<div class="latest">
      <b class="value">${formatter.formatLabValue(latestReading.value, unit)}</b>
      <div>
        <p><b>${t(`labs.statuses.${latestReading.status}`)}</b></p>
        <p>${t('report.pdf.target', { value: formatter.formatLabValue(target, unit) })}</p>
      </div>
      <div>
        <p>${dateText}</p>
        ${latestReading.isNearFlare && html`<p><b>${t('labs.nearFlare')}</b></p>`}
      </div>
    </div>`,
  );
}

export function renderMedications(
  { medications, medicationSummaries, firstLoggedDate, period }: ReportData,
  locale: ReportLocale,
): Html {
  const { t, formatter } = locale;
  const title = t('report.pdf.medications');
  if (medicationSummaries.length === 0) return renderSection(title, t('report.pdf.noneRecorded'));

  const rows = medicationSummaries.map(({ id, doseHistory, takenDayCount, totalDayCount }) => {
    const name = html`<span class="name">${formatter.formatMedicationName(id, medications)}</span>`;
    const currentDose = doseHistory.at(-1);
    if (currentDose === undefined) return [name, t('report.pdf.noDailyDose'), takenDayCount];
    const since = t('report.pdf.since', { date: formatter.formatDate(currentDose.date) });
    const previousDoseMg = doseHistory.at(-2)?.dailyDoseMg ?? 0;
    const previous =
      previousDoseMg > 0 &&
      renderNoWrap(t('report.pdf.previousDose', { dose: formatDailyDose(previousDoseMg, locale) }));
    const taken = t('report.pdf.countOfTotal', {
      dayCount: takenDayCount,
      totalCount: totalDayCount,
    });
    return [
      html`<b>${name}</b>`,
      html`<b>${formatDailyDose(currentDose.dailyDoseMg, locale)}</b> ${renderNoWrap(since)}
        ${previous}`,
      html`<b>${taken}</b>`,
    ];
  });
  const headers = [t('report.pdf.medication'), t('report.pdf.dose'), t('report.pdf.daysTaken')];
  const hasDailyMedication = medicationSummaries.some(({ doseHistory }) => doseHistory.length > 0);
  const notes = [t('report.pdf.unmarkedDays')];
  if (firstLoggedDate > period.startDate) {
    notes.push(t('report.pdf.countedFrom', { date: formatter.formatDate(firstLoggedDate) }));
  }
  return renderSection(title, [
    renderTable(headers, rows),
    hasDailyMedication && renderNote(notes.join(' ')),
  ]);
}

export function renderCounts(data: ReportData, { t }: ReportLocale): Html {
  const loggedDays = t('report.pdf.countOfTotal', {
    dayCount: data.loggedDayCount,
    totalCount: listDates(data.period).length,
  });
  return html`<div class="counts">
    ${renderSection(t('report.pdf.episodes'), html`<b>${data.episodes.length}</b>`)}
    ${renderSection(t('report.pdf.flareDays'), html`<b>${data.flareDayCount}</b>`)}
    ${renderSection(t('report.pdf.loggedDays'), html`<b>${loggedDays}</b>`)}
  </div>`;
}

export function renderTriggers(
  { triggers, firstLoggedDate, period }: ReportData,
  { t, formatter }: ReportLocale,
): Html {
  const title = t('report.pdf.triggers');
  if (triggers === null) {
    const minimums = { dayCount: MIN_TRIGGER_LOGGED_DAYS, episodeCount: MIN_TRIGGER_EPISODES };
    return renderSection(title, t('report.pdf.tooLittleData', minimums));
  }

  const headers = [
    t('report.pdf.factor'),
    t('report.pdf.beforeFlares', { windowHours: TRIGGER_WINDOW_HOURS }),
    t('report.pdf.beforeOrdinaryDays'),
    t('report.pdf.strength'),
  ];
  const rows = triggers.map((insight) => {
    const { factorName, counts, flareRate, baseRate, strength } = describeInsight(t, insight);
    return [factorName, `${counts} (${flareRate})`, baseRate, renderNoWrap(strength)];
  });
  const dateRange = formatter.formatDateRange(firstLoggedDate, period.endDate);
  return renderSection(title, [
    rows.length > 0 ? renderTable(headers, rows) : t('report.pdf.noPattern'),
    renderNote(t('report.pdf.triggerPeriod', { dateRange })),
    triggers.some(({ excludedEpisodeCount }) => excludedEpisodeCount > 0) &&
      renderNote(t('report.pdf.excludedEpisodes')),
  ]);
}
