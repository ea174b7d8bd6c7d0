import type { Dossier, PairView, PrintedResult, RulingView } from '../rulings/operator-view';
import { print, printTable } from './terminal';

const DRIVER_HEADINGS = [
  'ID',
  'Name',
  'Results',
  'Seasons',
  'Region',
  'Towns',
  'Member',
  'Latest car',
];

function driverRow(driver: Dossier): (string | number)[] {
  return [
    driver.id,
    driver.hidden ? `${driver.printedNames[0] ?? driver.name} (hidden)` : driver.name,
    driver.resultCount,
    driver.seasons,
    driver.region,
    driver.towns.slice(-2).join('; '),
    driver.memberNumbers.join(' '),
    driver.latestCar,
  ];
}

export function printDrivers(drivers: readonly Dossier[]): void {
  printTable([DRIVER_HEADINGS, ...drivers.map(driverRow)]);
}

export function printPair({ drivers, resemblance, shared, against }: PairView): void {
  const evidence = shared.length > 0 ? `same ${shared.join(', ')}` : 'nothing else in common';
  const objection =
    against === 'same day' ? 'events far apart on one day' : 'different member numbers';
  print(`${resemblance}; ${evidence}${against ? `; but ${objection}` : ''}`);
  printTable(drivers.map(driver => ['', ...driverRow(driver)]));
  if (drivers.every(({ hidden }) => hidden)) {
    print('  Both names are withheld. If only one asked for that, merge them or keep them apart.');
  }
  print();
}

export function printResults(results: readonly PrintedResult[]): void {
  printTable([
    ['Result', 'Date', 'Event', 'Class', 'Car', 'Printed name', 'Town', 'Region', 'Member'],
    ...results.map(({ id, date, eventName, classCode, car, name, town, region, memberNumber }) => [
      id,
      date,
      eventName,
      classCode,
      car,
      name,
      town,
      region,
      memberNumber,
    ]),
  ]);
}

export function printRulings(rulings: readonly RulingView[]): void {
  printTable([
    ['Ruling', 'Made', 'Kind', 'Drivers', 'Names'],
    ...rulings.map(({ id, createdAt, kind, driverIds, names }) => [
      id,
      createdAt.slice(0, 10),
      kind,
      driverIds.join(' '),
      names.join('; '),
    ]),
  ]);
}
