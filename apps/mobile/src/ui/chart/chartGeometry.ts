import { addDays, countDaysBetween, toEpochDay, type LocalDate } from '@gout/domain';
import { scaleLinear } from 'd3-scale';
import { line, symbol, symbolCircle, symbolTriangle } from 'd3-shape';

const VALUE_TICK_COUNT = 4;
const DATE_TICK_COUNTS = [5, 4, 3, 2];
const LABEL_GAP = 8;
/** Keeps a marker on the first or last date inside the plot. */
const DATE_INSET = 10;
const MARKER_AREA = 80;
const MARKER_SYMBOLS = { circle: symbolCircle, triangle: symbolTriangle };

export interface ChartPoint {
  date: LocalDate;
  value: number;
  /** Defaults to `circle`. */
  shape?: keyof typeof MARKER_SYMBOLS;
  isHollow?: boolean;
}

export interface ChartData<Point extends ChartPoint = ChartPoint> {
  /** In ascending date order, within `dateRange`. */
  points: Point[];
  dateRange: [startDate: LocalDate, endDate: LocalDate];
  /** Extended to round values. */
  valueRange: [min: number, max: number];
  formatDate(date: LocalDate): string;
  formatValue(value: number): string;
}

interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

/** `x`, `y` and `textAnchor` are the attributes of an SVG text element. */
interface ChartLabel {
  text: string;
  x: number;
  y: number;
  textAnchor: 'middle' | 'end';
}

export interface ChartGeometry<Point extends ChartPoint = ChartPoint> {
  plot: { left: number; right: number; top: number; bottom: number };
  gridPath: string;
  linePath: string;
  /** Each `path` is centred on the origin. */
  markers: { point: Point; x: number; y: number; path: string }[];
  labels: ChartLabel[];
  getX(date: LocalDate): number;
  getY(value: number): number;
}

export function createMarkerPath(shape: ChartPoint['shape'] = 'circle'): string {
  return symbol(MARKER_SYMBOLS[shape], MARKER_AREA)() ?? '';
}

/** An upper estimate, because SVG text cannot be measured before it is drawn. */
function estimateTextWidth(text: string, fontSize: number): number {
  const ideographCount = text.match(/[\u4e00-\u9fff]/g)?.length ?? 0;
  return fontSize * (ideographCount + 0.6 * (text.length - ideographCount));
}

function listTickDates([startDate, endDate]: ChartData['dateRange'], count: number): LocalDate[] {
  const stepDays = countDaysBetween(startDate, endDate) / (count - 1);
  const dates = Array.from({ length: count }, (_, index) =>
    addDays(startDate, Math.round(index * stepDays)),
  );
  return [...new Set(dates)];
}

/** Returns as many evenly spaced labels as fit without overlap, and at least the last date. */
function createDateLabels(
  { dateRange, formatDate }: ChartData,
  { width, height, fontSize }: ChartSize,
  getX: ChartGeometry['getX'],
): ChartLabel[] {
  const getHalfWidth = (text: string): number => estimateTextWidth(text, fontSize) / 2;

  function createLabel(date: LocalDate): ChartLabel {
    const text = formatDate(date);
    const x = Math.min(Math.max(getX(date), getHalfWidth(text)), width - getHalfWidth(text));
    return { text, x, y: height - fontSize / 3, textAnchor: 'middle' };
  }

  function hasOverlap(labels: ChartLabel[]): boolean {
    return labels.some(({ text, x }, index) => {
      const next = labels[index + 1];
      return next && next.x - x < getHalfWidth(text) + getHalfWidth(next.text) + LABEL_GAP;
    });
  }

  const candidates = DATE_TICK_COUNTS.map((count) =>
    listTickDates(dateRange, count).map(createLabel),
  );
  return candidates.find((labels) => !hasOverlap(labels)) ?? [createLabel(dateRange[1])];
}

/** Lays out a time-scaled line chart. The screens and the PDF draw the same geometry. */
export function computeChartGeometry<Point extends ChartPoint>(
  data: ChartData<Point>,
  size: ChartSize,
): ChartGeometry<Point> {
  const { width: right, height, fontSize } = size;
  const top = fontSize;
  const bottom = height - 1.5 * fontSize - LABEL_GAP;
  const getY = scaleLinear(data.valueRange, [bottom, top]).nice(VALUE_TICK_COUNT);
  const valueTicks = getY
    .ticks(VALUE_TICK_COUNT)
    .map((value) => ({ text: data.formatValue(value), y: getY(value) }));

  const left =
    Math.max(...valueTicks.map(({ text }) => estimateTextWidth(text, fontSize))) + LABEL_GAP;
  const scaleEpochDay = scaleLinear(data.dateRange.map(toEpochDay), [
    left + DATE_INSET,
    right - DATE_INSET,
  ]);
  const getX = (date: LocalDate): number => scaleEpochDay(toEpochDay(date));

  const markers = data.points.map((point) => ({
    point,
    x: getX(point.date),
    y: getY(point.value),
    path: createMarkerPath(point.shape),
  }));
  const valueLabels = valueTicks.map(({ text, y }): ChartLabel => ({
    text,
    x: left - LABEL_GAP,
    y: y + fontSize / 3,
    textAnchor: 'end',
  }));
  return {
    plot: { left, right, top, bottom },
    gridPath: valueTicks.map(({ y }) => `M${left},${y}H${right}`).join(''),
    linePath: line()(markers.map(({ x, y }) => [x, y])) ?? '',
    markers,
    labels: [...valueLabels, ...createDateLabels(data, size, getX)],
    getX,
    getY,
  };
}
