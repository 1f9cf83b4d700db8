import { EVIDENCE_SOURCES, MAX_PAIN, POST_FLARE_DAYS } from '@gout/domain';
import { html, type Html } from './html';
import type { ReportData } from './reportData';
import {
  renderNote,
  renderNoWrap,
  renderSection,
  renderTable,
  type ReportLocale,
} from './reportElements';

export function renderEpisodeTable(
  { episodes, medications }: ReportData,
  { t, formatter }: ReportLocale,
): Html {
  const headers = [
    t('report.pdf.date'),
    t('report.pdf.flareDays'),
    t('report.pdf.maxPain'),
    t('report.pdf.joints'),
    t('report.pdf.medications'),
  ];
  const rows = episodes.map(({ startDate, endDate, flareLogs, maxPain, joints }) => {
    const medicationIds = [...new Set(flareLogs.flatMap(({ meds }) => meds))].sort();
    const names = medicationIds.map((id) => formatter.formatMedicationName(id, medications));
    return [
      renderNoWrap(formatter.formatDateRange(startDate, endDate)),
      flareLogs.length,
      maxPain !== null && `${maxPain}/${MAX_PAIN}`,
      formatter.formatJoints(joints),
      html`<span class="name">${formatter.formatList(names)}</span>`,
    ];
  });
  return renderSection(t('report.pdf.flareHistory'), renderTable(headers, rows.reverse()));
}

export function renderLabTable(
  { urateSeries: { readings, unit } }: ReportData,
  { t, formatter }: ReportLocale,
): Html {
  const headers = [
    t('report.pdf.date'),
    t('report.pdf.urate'),
    t('report.pdf.status'),
    t('report.pdf.note'),
  ];
  const rows = readings.map(({ date, value, status, isNearFlare, enteredValue, enteredUnit }) => [
    formatter.formatDate(date),
    [
      formatter.formatLabValue(value, unit),
      enteredUnit !== unit && ` (${formatter.formatLabValue(enteredValue, enteredUnit)})`,
    ],
    t(`labs.statuses.${status}`),
    isNearFlare && t('labs.nearFlare'),
  ]);
  const source = t('common.source', { citation: EVIDENCE_SOURCES.urateDuringFlare.citation });
  return renderSection(t('report.pdf.labResults'), [
    renderTable(headers, rows.reverse()),
    readings.some(({ isNearFlare }) => isNearFlare) &&
      renderNote(`${t('labs.nearFlareNote', { days: POST_FLARE_DAYS })} ${source}`),
  ]);
}
