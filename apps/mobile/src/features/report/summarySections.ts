import { MIN_TRIGGER_EPISODES, MIN_TRIGGER_LOGGED_DAYS, TRIGGER_WINDOW_HOURS } from '@gout/domain';
import { describeInsight } from '../../i18n/describeInsight';
import { html, type Html } from './html';
import type { ReportData } from './reportData';
import {
  formatDose,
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
  { medications, medicationSummaries }: ReportData,
  locale: ReportLocale,
): Html {
  const { t, formatter } = locale;
  const title = t('report.pdf.medications');
  if (medicationSummaries.length === 0) return renderSection(title, t('report.pdf.noneRecorded'));

  const rows = medicationSummaries.map(({ id, currentDose, takenDayCount, totalDayCount }) => {
    const name = html`<span class="name">${formatter.formatMedicationName(id, medications)}</span>`;
    if (currentDose === undefined) return [name, t('report.pdf.noDailyDose'), takenDayCount];
    const since = t('report.pdf.since', { date: formatter.formatDate(currentDose.date) });
    const taken = t('report.pdf.countOfTotal', {
      dayCount: takenDayCount,
      totalCount: totalDayCount,
    });
    return [
      html`<b>${name}</b>`,
      html`<b>${formatDose(currentDose.dailyDoseMg, locale)}</b> ${renderNoWrap(since)}`,
      html`<b>${taken}</b>`,
    ];
  });
  const headers = [t('report.pdf.medication'), t('report.pdf.dose'), t('report.pdf.daysTaken')];
  const hasDailyMedication = medicationSummaries.some(({ currentDose }) => currentDose);
  return renderSection(title, [
    renderTable(headers, rows),
    hasDailyMedication && renderNote(t('report.pdf.unmarkedDays')),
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

export function renderTriggers({ triggers }: ReportData, { t, formatter }: ReportLocale): Html {
  const title = t('report.pdf.triggers');
  if (triggers === null) {
    const minimums = { dayCount: MIN_TRIGGER_LOGGED_DAYS, episodeCount: MIN_TRIGGER_EPISODES };
    return renderSection(title, t('report.pdf.tooLittleData', minimums));
  }

  const headers = [
    t('report.pdf.factor'),
    t('report.pdf.flaresAfter', { windowHours: TRIGGER_WINDOW_HOURS }),
    t('report.pdf.comparison'),
    t('report.pdf.strength'),
  ];
  const rows = triggers.insights.map((insight) => {
    const { factorName, counts, comparison, strength, exclusionNote } = describeInsight(t, insight);
    return [
      factorName,
      counts,
      [comparison, exclusionNote !== null && renderNote(exclusionNote)],
      renderNoWrap(strength),
    ];
  });
  const dateRange = formatter.formatDateRange(triggers.period.startDate, triggers.period.endDate);
  return renderSection(title, [
    rows.length > 0 ? renderTable(headers, rows) : t('report.pdf.noPattern'),
    renderNote(t('report.pdf.triggerPeriod', { dateRange })),
  ]);
}
