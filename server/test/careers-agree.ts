import { isDeepStrictEqual } from 'node:util';
import { seasonOf } from '@autocross/rules/event';
import { filterHistory, totalsOf } from '@autocross/rules/history';
import { entryWithId } from '../src/archive/result-id';
import { profileOf } from '../src/drivers/profile/profile';
import { gapBetween } from '../src/events/class-results';
import { explainChange } from '../src/events/explain-change';

const sum = numbers => numbers.reduce((a, b) => a + b, 0);
const counts = ({ events, classWins, trophies }) => [events, classWins, trophies];

/** Each place where a driver's header, history, chart, sheets and filtered lists disagree. */
export function disagreementsIn(archive, driver) {
  const profile = profileOf(archive, driver, '2027-01-01');
  const { results, ratingHistory, winRecord } = profile;
  const found = [];
  const agree = (what, a, b) =>
    isDeepStrictEqual(a, b) || found.push(`${driver.name}, ${what}: ${a} and ${b}`);
  const listed = filter => totalsOf(filterHistory(results, filter));

  agree('the header and the history', counts(profile), counts(listed({})));
  agree('wins', profile.classWins, listed({ wins: true }).events);
  agree('trophies', profile.trophies, filterHistory(results, { trophies: true }).length);
  agree('contested events', winRecord.contestedEvents, listed({ only: 'contested' }).events);
  agree('the rating', Math.round(profile.rating), 1500 + (listed({}).shownChange ?? 0));
  agree('the last change', profile.shownChange, ratingHistory.at(-1)?.shownChange ?? null);
  for (const season of profile.seasons) {
    agree(season.season, counts(season), counts(listed({ season: season.season })));
    const points = ratingHistory.filter(({ date }) => seasonOf(date) === season.season);
    const charted = sum(points.map(point => point.shownChange));
    agree(`${season.season}'s chart`, charted, listed({ season: season.season }).shownChange ?? 0);
  }
  for (const row of profile.classes)
    agree(row.name, counts(row), counts(listed({ carClass: row.name })));
  for (const row of profile.cars) agree(row.name, counts(row), counts(listed({ car: row.name })));
  for (const { level, resultIds } of profile.trophyCase) {
    agree(level, resultIds.length, filterHistory(results, { level, trophies: true }).length);
  }

  const sheets = new Map();
  for (const { id, eventName, shownChange } of results) {
    const entry = entryWithId(archive, id);
    const gap = gapBetween(entry, archive.entry(entry.event, entry.class.start));
    agree(`the gap at ${eventName}`, gap, gap && Math.abs(gap));
    const sheet = explainChange(archive, entry);
    sheets.set(id, sheet);
    agree(`the sheet at ${eventName}`, shownChange, sheet?.change ?? null);
    if (!sheet) continue;
    const parts = [...sheet.opponents, sheet.others].map(part => part.points);
    agree(`the opponents at ${eventName}`, sheet.change, sum(parts));
    const classes = sheet.change + sum(sheet.otherClasses.map(other => other.change));
    agree(
      `the classes at ${eventName}`,
      classes,
      Math.round(sheet.after) - Math.round(sheet.before),
    );
  }
  let held = 1500;
  for (const { eventName, resultId, rating, shownChange } of ratingHistory) {
    const { before, after } = sheets.get(resultId);
    agree(`the chart at ${eventName}`, [held, rating], [before, after]);
    agree(`the change at ${eventName}`, shownChange, Math.round(rating) - Math.round(held));
    held = rating;
  }
  return found;
}
