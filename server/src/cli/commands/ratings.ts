import { Command, InvalidArgumentError } from 'commander';
import type { Backtest, Seasons } from '../../backtest/backtest';
import { type DataOptions, dataOption } from '../options';
import { print, printTable } from '../terminal';
import { withOperator } from '../with-operator';

const PAIRINGS: Record<Backtest['onPax'][number]['pairing'], string> = {
  'club-across-classes': 'Club events, across classes',
  'club-same-class': 'Club events, same class',
  'national-across-classes': 'National events, across classes',
  'national-same-class': 'National events, same class',
  'first-national': "A club driver's first national event",
};

const percent = (share: number, places = 1): string => `${(share * 100).toFixed(places)}%`;

function season(text: string): number {
  if (/^\d{4}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('A season is a year, like 2024.');
}

function printBacktest({
  since,
  until,
  pairs,
  correct,
  accuracy,
  onPax,
  calibration,
}: Backtest): void {
  if (accuracy === null && onPax.length === 0)
    return print('No two drivers with three earlier events have met yet.');
  if (accuracy !== null) {
    print(
      `${percent(accuracy, 2)} of same-class pairs since ${since} finished in the order of their ` +
        `ratings (${correct.toLocaleString('en-US')} of ${pairs.toLocaleString('en-US')}).`,
    );
  }
  if (onPax.length === 0) return;
  print();
  printTable([
    [`Who was ahead on PAX, ${since} to ${until}`, 'Pairs', 'Rating', 'Pace'],
    ...onPax.map(row => [PAIRINGS[row.pairing], row.pairs, percent(row.rating), percent(row.pace)]),
  ]);
  print();
  printTable([
    ["The favourite's chance by pace", 'Pairs', 'Foretold', 'Happened'],
    ...calibration.map(row => [
      `${row.tenth * 10}% to ${row.tenth * 10 + 10}%`,
      row.pairs,
      percent(row.foretold),
      percent(row.happened),
    ]),
  ]);
}

const backtest = new Command('backtest')
  .description("show how well this server's ratings and paces foretold finishes")
  .addOption(dataOption())
  .option('--from <season>', 'the first season to test (default: the last five)', season)
  .option('--to <season>', 'the last season to test', season)
  .action(({ from, to, ...options }: DataOptions & Seasons) =>
    withOperator(options, async operator =>
      printBacktest(await operator.get<Backtest>('/ratings/record', { from, to })),
    ),
  );

export const ratingsCommand = new Command('ratings')
  .description('check the ratings and paces')
  .addCommand(backtest);
