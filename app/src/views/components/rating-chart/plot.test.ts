import { CHARTED } from './measures';
import { nearest, plot } from './plot';
import { timeOf, timeTicks } from './time-window';

const frame = { left: 0, top: 0, right: 100, bottom: 50 };
const on = (date: string, value = 1500) => ({ date, value });

it('draws nothing for no points, and centres one', () => {
  expect(plot([[]], 'all', frame, CHARTED.rating)).toBeNull();
  const [mark] = plot([[on('2026-06-01')]], 'all', frame, CHARTED.rating)!.lines[0]!.marks;
  expect(mark).toMatchObject({ x: expect.closeTo(50, 0), y: 25 });
});

it('spaces points by time, not by count', () => {
  const points = [on('2026-06-01'), on('2026-06-02'), on('2026-06-11')];
  const { marks } = plot([points], 'all', frame, CHARTED.rating)!.lines[0]!;
  expect(marks.map(mark => Math.round(mark.x))).toEqual([0, 10, 100]);
  expect(nearest(marks, { x: 50, y: 0 })?.point).toBe(points[1]);
});

it('starts a season from the rating carried into it', () => {
  const points = [on('2024-06-01', 1400), on('2026-07-01', 1600)];
  const { marks, trace } = plot([points], 'season', frame, CHARTED.rating)!.lines[0]!;
  expect(marks.map(mark => mark.point)).toEqual([points[1]]);
  expect(trace[0]!.x).toBe(0);
  expect(trace[0]!.y).toBeGreaterThan(marks[0]!.y);
});

it.each(['season', 'threeYears', 'all'] as const)('keeps 500 points in the frame: %s', range => {
  const points = Array.from({ length: 500 }, (_, i) =>
    on(
      new Date(Date.UTC(1995, 0, 1 + 22 * i)).toISOString().slice(0, 10),
      1200 + ((i * 37) % 1300),
    ),
  );
  const { trace } = plot([points], range, frame, CHARTED.rating)!.lines[0]!;
  expect(trace.length).toBeGreaterThan(1);
  expect(trace.filter(({ x, y }) => !(x >= 0 && x <= 100 && y >= 0 && y <= 50))).toEqual([]);
});

it('labels years, months or days, as the window needs', () => {
  const labels = (from: string, to: string) =>
    timeTicks({ from: timeOf(from), to: timeOf(to) }, 4).map(tick => tick.label);
  expect(labels('1995-09-01', '2026-09-01')).toEqual(['2000', '2010', '2020']);
  expect(labels('2026-01-01', '2026-12-31')).toEqual(['2026', 'Apr', 'Jul', 'Oct']);
  expect(labels('2026-06-06', '2026-06-20')).toEqual(['Jun 6', 'Jun 20']);
});

it('draws a quicker pace higher, and a wrecked drive at the edge', () => {
  const points = [
    { ...on('2026-05-01', 8), dot: 9 },
    { ...on('2026-06-01', 6), dot: 55 },
  ];
  const { lines, gridlines } = plot([points], 'all', frame, CHARTED.pace)!;
  const { marks, trace } = lines[0]!;
  expect(trace.at(-1)!.y).toBeLessThan(marks[0]!.y);
  expect(marks[1]!.y).toBe(frame.bottom);
  expect(gridlines.at(-1)!.value).toBeLessThan(15);
});

it.each(['season', 'threeYears', 'all'] as const)(
  'draws pace as a trend that ends at it: %s',
  range => {
    // A steady gain from 12 to 4, with a point of scatter and one broken car.
    const points = Array.from({ length: 81 }, (_, i) => {
      const dot = 12 - i / 10 + (i % 2 ? 1 : -1) + (i === 70 ? 15 : 0);
      return { ...on(new Date(Date.UTC(2020, 6, 20 * i)).toISOString().slice(0, 10), dot), dot };
    });
    points[80]!.value = 4;
    const { lines, gridlines } = plot([points], range, frame, CHARTED.pace)!;
    const heights = lines[0]!.trace.map(({ y }) => y);
    const [top, next] = gridlines;
    const perPercent = (next!.y - top!.y) / (next!.value - top!.value);
    expect(heights.at(-1)).toBeCloseTo(top!.y + (4 - top!.value) * perPercent);
    expect(Math.max(...heights.slice(1).map((y, i) => y - heights[i]!))).toBeLessThan(
      perPercent / 10,
    );
    expect(heights[0]).toBeGreaterThan(heights.at(-1)! + perPercent);
  },
);
