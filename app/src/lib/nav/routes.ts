import type { HistoryFilter } from '@autocross/rules/history';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Measure, RankingFilter } from '~/lib/api/drivers';

/** Why a guest is asked to sign in. */
export const SIGN_IN_REASONS = [
  'claim',
  'rivals',
  'picks',
  'notebook',
  'report',
  'account',
  'expired',
] as const;
export type SignInReason = (typeof SIGN_IN_REASONS)[number];

// Params are strings, because each of them is also part of a URL.
export type TabRoutes = {
  Home: undefined;
  Events: { q?: string; year?: string; region?: string } | undefined;
  Drivers: ({ q?: string } & RankingFilter) | undefined;
  Tools: { tool?: 'head-to-head' } | undefined;
  Notebook: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  SignIn: { reason?: SignInReason } | undefined;
  SignUp: { reason?: SignInReason } | undefined;
  MagicLink: { token?: string } | undefined;
  ClaimProfile: undefined;
  Account: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;

  Report: { driverId?: string; resultId?: string } | undefined;
  Reports: undefined;

  Ranking: ({ driverId?: string } & RankingFilter) | undefined;

  DriverProfile: { driverId: string; show?: string } & Partial<Record<keyof HistoryFilter, string>>;
  Compare: { driverId: string; otherId?: string };
  HowRatingsWork: { about?: Measure; driverId?: string } | undefined;

  EventResults: {
    eventId: string;
    classCode?: string;
    table?: 'pax' | 'raw';
    resultId?: string;
    q?: string;
  };

  NotebookEvent: { notebookEventId: string };
  NotebookEventEditor: { notebookEventId?: string } | undefined;
  RunEditor: { notebookEventId: string; runId?: string };

  Rivals: undefined;
  Contests: undefined;
  Contest: { contestId: string };

  NotFound: undefined;
};

export type TabName = keyof TabRoutes;
export type StackName = Exclude<keyof StackRoutes, 'Tabs'>;

export type ScreenProps<Name extends StackName> = NativeStackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
