import { assembleArchive } from '../src/archive/assemble-archive';
import { lineUpResults } from '../src/store/line-up-results';
import { byDate, loadEvent } from '../src/store/loaded-event';
import { indexRows } from '../src/store/row-index';
import { Paces } from '../src/pace/paces';
import { replayPace } from '../src/pace/replay';
import { replay } from '../src/ratings/replay';
import { scoreEvent } from '../src/scoring/score-event';

/** `['Ann', 50.1]`, `['Ann', null]` for a DNF, or with more ParsedEntry fields in third place. */
export function entryOf([name, seconds, more = {}]) {
  return {
    name,
    town: null,
    memberNumber: null,
    region: null,
    car: 'Mazda Miata',
    number: '1',
    carClass: null,
    position: null,
    trophy: null,
    status: seconds === null ? 'dnf' : null,
    timeMs: seconds === null ? null : Math.round(seconds * 1000),
    paxMs: null,
    index: null,
    runs: [],
    ...more,
  };
}

/**
 * An archive with no database, from `[{ date, classes: { AS: [['Ann', 50.1], …] }, …details }]`.
 * Drivers are numbered from 1 as they first appear; `driverDetails` adds fields by name. Every
 * class has an index of 0.8 unless `indexOf` says otherwise, and TO is time only.
 */
export async function archiveOf(events, driverDetails = {}, indexOf = () => 0.8) {
  const labels = [''];
  const names = [''];
  const idIn = (list, text) => (list.includes(text) ? list.indexOf(text) : list.push(text) - 1);
  const ids = { label: text => idIn(labels, text), signature: entry => idIn(names, entry.name) };
  const loaded = events.map(({ classes, ...details }, index) => {
    const parsed = Object.entries(classes).map(([code, entries]) => ({
      code,
      name: null,
      counted: code !== 'TO',
      indexed: false,
      entries: entries.map(entryOf),
    }));
    const lineup = lineUpResults(scoreEvent(parsed, indexOf).classes, ids);
    const stored = {
      id: index + 1,
      name: `Event ${index + 1}`,
      endDate: details.date,
      locationName: '',
      region: '',
      level: 'local',
      rated: true,
      status: 'final',
      sourceFile: 'results.json',
      sourceFormat: 'AXR',
      edition: 1,
      fingerprint: String(index),
      ...details,
    };
    return loadEvent(stored, lineup, lineup.signature, labels);
  });
  const plain = { region: '', spellings: [], hidden: false, mergedInto: null };
  const drivers = names.map((name, id) =>
    id ? { id, name, ...plain, ...driverDetails[name] } : undefined,
  );
  return archiveOfLoaded(loaded.sort(byDate), drivers, labels);
}

/** An archive of events that are already loaded and in order. */
export async function archiveOfLoaded(loaded, drivers, labels) {
  const driverRows = await indexRows(
    loaded.map(event => event.driverIds),
    drivers.length,
  );
  const rated = await replay(loaded, drivers.length);
  const paces = new Paces(await replayPace(loaded, drivers.length, labels));
  return assembleArchive({
    revision: 1,
    events: loaded,
    drivers,
    labels,
    driverRows,
    rated,
    paces,
  });
}

export function idOf(archive, name) {
  return archive.drivers.find(driver => driver.name === name).id;
}
