import { EVENT_LEVELS, TIMED_STATUSES } from '@autocross/rules/event';
import { type Command, Option } from 'commander';
import type { GivenDetails } from '../sport/given-details';

export interface EventOptions extends Omit<GivenDetails, 'locationName'> {
  location?: string;
  unrated?: boolean;
}

/** What holds for all of an event's files. */
export function withDetailOptions(command: Command): Command {
  return command
    .option('--name <name>', "the event's name")
    .option('--date <date>', 'its first day, like 2026-05-17')
    .option('--region <region>', 'the club or region that ran it')
    .option('--location <place>', 'where it was held')
    .addOption(new Option('--level <level>', 'its level').choices(EVENT_LEVELS))
    .option('--unrated', 'keep it out of ratings and careers, as for a test and tune')
    .addOption(new Option('--rated', 'count it').conflicts('unrated'));
}

export function withEventOptions(command: Command): Command {
  return withDetailOptions(command).addOption(
    new Option('--status <status>', 'only a final event is rated').choices(TIMED_STATUSES),
  );
}

export function givenBy(options: EventOptions): GivenDetails {
  const { name, date, region, location: locationName, level, status } = options;
  const rated = options.unrated ? false : options.rated;
  return { name, date, region, locationName, level, status, rated };
}
