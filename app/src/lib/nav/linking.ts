import type { LinkingOptions } from '@react-navigation/native';
import { SERVER_URL } from '~/lib/api/address';
import type { StackName, StackRoutes, TabName } from './routes';

export const tabPaths: Record<TabName, string> = {
  Home: '',
  Events: 'events',
  Drivers: 'drivers',
  Tools: 'tools',
  Notebook: 'notebook',
};

/** Params that a path does not name go in the query string. */
export const stackPaths: Record<StackName, string> = {
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  MagicLink: 'magic-link',
  ClaimProfile: 'claim',
  Account: 'account',
  Privacy: 'privacy',
  DeleteAccount: 'delete-account',

  Report: 'report',
  Reports: 'account/reports',

  Ranking: 'ranking',

  DriverProfile: 'drivers/:driverId',
  Compare: 'drivers/:driverId/compare/:otherId?',
  HowRatingsWork: 'how-ratings-work',

  EventResults: 'events/:eventId',

  NotebookEvent: 'notebook/:notebookEventId',
  NotebookEventEditor: 'notebook/event',
  RunEditor: 'notebook/:notebookEventId/run',

  Rivals: 'rivals',
  Contests: 'contests',
  Contest: 'contests/:contestId',

  NotFound: '*',
};

export const APP_SCHEME = 'autocross://';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [APP_SCHEME, SERVER_URL],
  config: {
    // A screen opened from a link has the tabs under it, so there is always a way back.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: tabPaths },
      ...stackPaths,
      Privacy: { path: stackPaths.Privacy, alias: ['what-is-stored'] },
    },
  },
};
