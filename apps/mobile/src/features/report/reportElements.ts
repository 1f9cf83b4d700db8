import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/Formatter';
import { html, type Html, type HtmlContent } from './html';

/** The report's language, which can differ from the app's. */
export interface ReportLocale {
  t: TFunction;
  formatter: Formatter;
}

export function formatDailyDose(dailyDoseMg: number, { t, formatter }: ReportLocale): string {
  if (dailyDoseMg === 0) return t('report.pdf.stopped');
  return t('report.pdf.dailyDose', { dose: formatter.formatNumber(dailyDoseMg) });
}

export function renderSection(title: string, content: HtmlContent): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderNote(text: string): Html {
  return html`<p class="note">${text}</p>`;
}

export function renderTable(headers: string[], rows: HtmlContent[][]): Html {
  return html`<table>
    <thead>
      <tr>
        ${headers.map((header) => html`<th>${header}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

export function renderNoWrap(text: string): Html {
  return html`<span class="nowrap">${text}</span>`;
}
