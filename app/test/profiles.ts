import type { HistoryRow, Profile, ResultDetail } from '~/lib/api/profiles';

const summary = {
  id: '7',
  name: 'Ann Lee',
  region: 'Lakeside Region',
  rank: 12,
  rankedCount: 1018,
  rating: 1512,
  ratingChange: 12,
  events: 2,
  classWins: 1,
  trophies: 1,
  winRate: 0.5,
  usualClass: 'AS',
  latestCar: 'Mazda MX-5',
  firstSeason: 2025,
  lastSeason: 2026,
};

const win: HistoryRow = {
  id: '2-0',
  eventId: '2',
  eventName: 'Spring Open',
  date: '2026-04-05',
  level: 'local',
  classCode: 'AS',
  carClass: 'AS',
  car: 'Mazda MX-5',
  status: 'finished',
  position: 1,
  fieldSize: 2,
  overallPosition: 1,
  time: 50,
  cones: null,
  win: true,
  trophy: true,
  ratingDelta: 12,
  uncounted: null,
  conesCostWin: false,
  conesCostTrophy: false,
};

const dnf: HistoryRow = {
  ...win,
  id: '1-1',
  eventId: '1',
  eventName: 'Fall Finale',
  date: '2025-10-05',
  status: 'dnf',
  position: null,
  overallPosition: null,
  time: null,
  ratingDelta: null,
  win: false,
  trophy: false,
};

const point = {
  date: win.date,
  rating: 1512,
  change: 12,
  eventName: win.eventName,
  resultId: win.id,
};
const record = { ahead: 1, behind: 0, tied: 0 };
const noForm = { ratingChange: null, paxPercentile: null, offTopPax: null };

/** A win in 2026, after a DNF in 2025. */
export const aProfile = (given: Partial<Profile> = {}): Profile => ({
  ...summary,
  ratingHistory: [point],
  peak: point,
  ranks: {
    national: { rank: 12, of: 1018 },
    regional: null,
    class: null,
    eventsNeeded: 0,
    lapsesOn: null,
  },
  winRecord: {
    unopposedWins: 0,
    contestedEvents: 2,
    contestedWins: 1,
    opponentsFaced: 2,
    opponentsBeaten: 1,
  },
  results: [win, dnf],
  seasons: [
    {
      season: 2026,
      events: 1,
      classWins: 1,
      trophies: 1,
      ratingChange: 12,
      paxPercentile: 0.9,
      offTopPax: 0.02,
    },
    { season: 2025, events: 1, classWins: 0, trophies: 0, ...noForm },
  ],
  trophyCase: [{ level: 'local', wins: 1, resultIds: [win.id] }],
  classes: [],
  cars: [],
  coneRecord: null,
  opponents: [
    {
      driver: { ...summary, id: '8', name: 'Bo Park' },
      classMeetings: 1,
      overall: record,
      inClass: record,
    },
  ],
  ...given,
});

/** That win, from a file with totals only. */
export const theWin: ResultDetail = {
  ...win,
  driverId: '7',
  driverName: 'Ann Lee',
  driver: summary,
  number: '4',
  runs: [],
  bestRaw: null,
  paxTime: 40,
  gap: 0,
  className: 'A Street',
  indexed: false,
  counted: true,
  overallFieldSize: 2,
  gapToTrophy: 0,
  event: {
    id: '2',
    name: win.eventName,
    date: win.date,
    endDate: win.date,
    locationName: '',
    region: '',
    level: 'local',
    rated: true,
    status: 'final',
    entrantCount: 2,
  },
  corrected: false,
  source: { file: 'spring.json', format: 'AXR' },
  rating: {
    before: 1500,
    after: 1512,
    change: 12,
    expectedPlace: 1.5,
    place: 1,
    opponents: [{ driverId: '8', name: 'Bo Park', rating: 1500, outcome: 'beat', points: 12 }],
    others: { count: 0, points: 0 },
  },
};
