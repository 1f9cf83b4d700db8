import { computeChartGeometry } from './chartGeometry';

function computeGeometry(dates, { width = 600, fontSize = 10 } = {}) {
  const data = {
    points: dates.map((date) => ({ date, value: 5 })),
    dateRange: [dates[0], dates.at(-1)],
    valueRange: [0, 10],
    formatDate: String,
    formatValue: String,
  };
  return computeChartGeometry(data, { width, height: 200, fontSize });
}

function listDateLabels({ labels }) {
  return labels.filter(({ textAnchor }) => textAnchor === 'middle').map(({ text }) => text);
}

it('spaces 1 January, 8 January and 1 December by time', () => {
  const [first, second, third] = computeGeometry([
    '2026-01-01',
    '2026-01-08',
    '2026-12-01',
  ]).markers;
  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(7 / 334, 6);
});

it('centres a single point', () => {
  const { markers, plot } = computeGeometry(['2026-01-01']);
  expect(markers[0].x).toBe((plot.left + plot.right) / 2);
});

it('labels each date of a two-day range once', () => {
  const dates = ['2026-01-01', '2026-01-02'];
  expect(listDateLabels(computeGeometry(dates))).toEqual(dates);
});

it.each([
  [600, 10, 5],
  [256, 13, 2],
  [256, 26, 1],
])('limits date labels at width %d and font size %d to %d', (width, fontSize, expected) => {
  const geometry = computeGeometry(['2026-01-01', '2026-12-01'], { width, fontSize });
  expect(listDateLabels(geometry)).toHaveLength(expected);
});
