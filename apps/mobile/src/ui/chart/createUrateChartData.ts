import type { UrateReading, UrateSeries } from '@gout/domain';
import type { Formatter } from '../../i18n/Formatter';
import type { ChartData, ChartPoint } from './chartGeometry';

/** Keeps the lowest and highest values, the target included, off the edges of the plot. */
const VALUE_MARGIN_RATIO = 0.08;

/** `color` is also the tone of the status badge, whose icon has the same `shape`. */
export const URATE_STATUS_STYLES = {
  withinTarget: { shape: 'circle', color: 'safe' },
  aboveTarget: { shape: 'triangle', color: 'moderate' },
} as const satisfies Record<UrateReading['status'], unknown>;

export function createUrateChartData(
  { readings, target }: UrateSeries,
  dateRange: ChartData['dateRange'],
  formatter: Formatter,
): ChartData<ChartPoint & { color: 'safe' | 'moderate' }> {
  const values = [target, ...readings.map(({ value }) => value)];
  return {
    points: readings.map(({ date, value, status, isNearFlare }) => ({
      date,
      value,
      isHollow: isNearFlare,
      ...URATE_STATUS_STYLES[status],
    })),
    dateRange,
    valueRange: [
      Math.min(...values) * (1 - VALUE_MARGIN_RATIO),
      Math.max(...values) * (1 + VALUE_MARGIN_RATIO),
    ],
    formatDate: (date) => formatter.formatDate(date),
    formatValue: (value) => formatter.formatNumber(value),
  };
}
