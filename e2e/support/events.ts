/** A driver's name and then each run, as `50.123`, `'50.123(1)'` with a cone, or `'DNF'`. */
export type Entry = [name: string, ...runs: (number | string)[]];

export interface TestEvent {
  name: string;
  date: string;
  region?: string;
  classes: Record<string, Entry[]>;
}

/** Ranks count back from today, so test events are dated from it too. */
export function daysAgo(days: number) {
  return new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);
}

export function axrFile({ name, date, region = 'Lakeside Region', classes }: TestEvent) {
  return JSON.stringify({
    format: 'axr',
    specVersion: '0.2.0',
    event: { name, startDate: date, regionOrClub: region, location: 'Lakeside Airfield' },
    classes: Object.entries(classes).map(([code, entries]) => ({
      name: code,
      shortName: code,
      drivers: entries.map(([driver, ...runs], row) => ({
        name: driver,
        carNumber: String(row + 1),
        car: 'Mazda MX-5',
        rgn: region,
        course1Runs: runs.map(run => (typeof run === 'number' ? run.toFixed(3) : run)),
      })),
    })),
  });
}
