import { compareByDate, type UrateSeries } from '@gout/domain';
import {
  computeChartGeometry,
  createMarkerPath,
  type ChartGeometry,
} from '../../ui/chart/chartGeometry';
import { createUrateChartData } from '../../ui/chart/createUrateChartData';
import { html, type Html } from './html';
import type { ReportData } from './reportData';
import { formatDailyDose, renderSection, type ReportLocale } from './reportElements';
import { filterByPeriod } from './reportPeriod';

const CHART_SIZE = { width: 690, height: 170, fontSize: 12 };
const MIN_FLARE_WIDTH = 4;
const DOSE_LABEL_WIDTH = 16;
const DOSE_LABEL_Y = 9;

/** Dose changes that are too close together for separate labels share one. */
interface DoseChangeGroup {
  labelX: number;
  changes: { x: number; description: string }[];
}

function groupDoseChanges(
  { medications, period }: ReportData,
  { getX }: ChartGeometry,
  locale: ReportLocale,
): DoseChangeGroup[] {
  const { formatter } = locale;
  const changes = medications.flatMap(({ id, doseHistory }) =>
    filterByPeriod(doseHistory, period).map((change) => ({ ...change, id })),
  );
  const groups: DoseChangeGroup[] = [];
  for (const { id, date, dailyDoseMg } of changes.sort(compareByDate)) {
    const x = getX(date);
    const name = formatter.formatMedicationName(id, medications);
    const description = `${name} ${formatDailyDose(dailyDoseMg, locale)} (${formatter.formatDate(date)})`;
    const group = groups.at(-1);
    if (group && x - group.labelX < DOSE_LABEL_WIDTH) group.changes.push({ x, description });
    else groups.push({ labelX: x, changes: [{ x, description }] });
  }
  return groups;
}

function renderFlareBands({ episodes, period }: ReportData, { plot, getX }: ChartGeometry): Html[] {
  return episodes.map(({ startDate, endDate }) => {
    const left = Math.max(getX(startDate), getX(period.startDate)) - MIN_FLARE_WIDTH / 2;
    const right = getX(endDate) + MIN_FLARE_WIDTH / 2;
    return html`<path class="flare" d="M${left},${plot.top}H${right}V${plot.bottom}H${left}Z" />`;
  });
}

function renderDoseLines(groups: DoseChangeGroup[], { plot }: ChartGeometry): Html[] {
  return groups.flatMap(({ labelX, changes }, index) => [
    html`<path class="dose" d="${changes.map(({ x }) => `M${x},${plot.top}V${plot.bottom}`)}" />`,
    html`<text class="dose-label" x="${labelX}" y="${DOSE_LABEL_Y}">${index + 1}</text>`,
  ]);
}

function renderMarker(path: string, isHollow = false): Html {
  return html`<path d="${path}" stroke="black" fill="${isHollow ? 'white' : 'black'}" />`;
}

function renderLegend(
  { target, unit }: UrateSeries,
  groups: DoseChangeGroup[],
  { t, formatter }: ReportLocale,
): Html {
  const targetText = t('report.pdf.target', { value: formatter.formatLabValue(target, unit) });
  const symbols: [Html, string][] = [
    [renderMarker(createMarkerPath('circle')), t('labs.statuses.withinTarget')],
    [renderMarker(createMarkerPath('triangle')), t('labs.statuses.aboveTarget')],
    [renderMarker(createMarkerPath('circle'), true), t('labs.nearFlare')],
    [html`<path class="target" d="M-10,0H10" />`, targetText],
    [html`<path class="flare" d="M-5,-9H5V9H-5Z" />`, t('report.pdf.flare')],
  ];
  const symbolItems = symbols.map(
    ([symbol, label]) => html`<span><svg viewBox="-10 -10 20 20">${symbol}</svg> ${label}</span>`,
  );
  const doseItems = groups.map(({ changes }, index) => {
    const text = formatter.formatList(changes.map(({ description }) => description));
    return html`<span class="name"><b>${index + 1}</b> ${text}</span>`;
  });
  return html`<p class="legend note">${symbolItems}</p>
    <p class="legend note">${doseItems}</p>`;
}

export function renderTrend(data: ReportData, locale: ReportLocale): Html {
  const { t, formatter } = locale;
  const { urateSeries, period } = data;
  const title = t('report.pdf.trend');
  if (urateSeries.readings.length === 0) return renderSection(title, t('report.pdf.noResults'));

  const geometry = computeChartGeometry(
    createUrateChartData(urateSeries, [period.startDate, period.endDate], formatter),
    CHART_SIZE,
  );
  const { plot, gridPath, linePath, getY } = geometry;
  const doseChangeGroups = groupDoseChanges(data, geometry, locale);
  const labels = geometry.labels.map(
    ({ text, x, y, textAnchor }) =>
      html`<text x="${x}" y="${y}" text-anchor="${textAnchor}">${text}</text>`,
  );
  const markers = geometry.markers.map(
    ({ point, x, y, path }) =>
      html`<g transform="translate(${x} ${y})">${renderMarker(path, point.isHollow)}</g>`,
  );
  const chart = html`<svg
    class="chart"
    font-size="${CHART_SIZE.fontSize}"
    viewBox="0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}"
  >
    <path class="grid" d="${gridPath}" />
    ${renderFlareBands(data, geometry)} ${renderDoseLines(doseChangeGroups, geometry)}
    <path class="target" d="M${plot.left},${getY(urateSeries.target)}H${plot.right}" />
    <path class="line" d="${linePath}" />
    ${markers} ${labels}
  </svg>`;
  return renderSection(title, [chart, renderLegend(urateSeries, doseChangeGroups, locale)]);
}
