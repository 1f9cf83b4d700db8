import type { LabUnit, Language } from '@gout/domain';
import { createI18n } from '../../i18n/createI18n';
import { Formatter } from '../../i18n/Formatter';
import { renderEpisodeTable, renderLabTable } from './historySections';
import { html } from './html';
import { getPaperSize } from './paperSize';
import { createReportData, type ReportDiary } from './reportData';
import { renderNote } from './reportElements';
import type { ReportPeriod } from './reportPeriod';
import { renderStyles } from './reportStyles';
import {
  renderCounts,
  renderLatestUrate,
  renderMedications,
  renderTriggers,
} from './summarySections';
import { renderTrend } from './trendSection';

export interface ReportOptions {
  period: ReportPeriod;
  language: Language;
  regionCode: string | null;
  labUnit: LabUnit;
}

/** Returns a self-contained HTML document for printing. */
export function renderReport(
  diary: ReportDiary,
  { period, language, regionCode, labUnit }: ReportOptions,
): string {
  const i18n = createI18n(language, regionCode);
  const locale = { t: i18n.t, formatter: new Formatter(i18n) };
  const { t, formatter } = locale;
  const data = createReportData(diary, period, labUnit);
  const content = [
    data.patientName !== '' && html`<p class="patient name">${data.patientName}</p>`,
    renderNote(t('report.pdf.origin', { appName: t('common.appName') })),
    renderLatestUrate(data, locale),
    renderMedications(data, locale),
    renderCounts(data, locale),
    renderTrend(data, locale),
    renderTriggers(data, locale),
    data.episodes.length > 0 && renderEpisodeTable(data, locale),
    data.urateSeries.readings.length > 0 && renderLabTable(data, locale),
  ];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${t('report.pdf.title')}</title>
        ${renderStyles(getPaperSize(regionCode))}
      </head>
      <body>
        <header>
          <h1>${t('report.pdf.title')}</h1>
          <b>${formatter.formatDateRange(period.startDate, period.endDate)}</b>
        </header>
        ${content}
      </body>
    </html>`.markup;
}
