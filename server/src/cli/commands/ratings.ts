import { Command } from 'commander';
import type { RatingRecord } from '../../backtest/backtest';
import { type DataOptions, dataOption } from '../options';
import { print } from '../terminal';
import { withOperator } from '../with-operator';

const backtest = new Command('backtest')
  .description("show how well this server's ratings foretold finishes")
  .addOption(dataOption())
  .action((options: DataOptions) =>
    withOperator(options, async operator => {
      const { since, pairs, correct, accuracy } =
        await operator.get<RatingRecord>('/ratings/record');
      if (accuracy === null) return print('No two drivers with three earlier events have met yet.');
      print(
        `${(accuracy * 100).toFixed(2)}% of same-class pairs since ${since} finished in the order of their ` +
          `ratings (${correct.toLocaleString('en-US')} of ${pairs.toLocaleString('en-US')}).`,
      );
    }),
  );

export const ratingsCommand = new Command('ratings')
  .description('check the ratings')
  .addCommand(backtest);
