// Each screen, under the name of its route.
export { NotFoundScreen as NotFound } from '~/views/scenes/not-found';

// Accounts and Home
export { AccountScreen as Account } from '~/views/scenes/account';
export { ClaimProfileScreen as ClaimProfile } from '~/views/scenes/claim-profile';
export { MagicLinkScreen as MagicLink } from '~/views/scenes/magic-link';
export { SignInScreen as SignIn, SignInScreen as SignUp } from '~/views/scenes/sign-in';
export { StoredDataScreen as StoredData } from '~/views/scenes/stored-data';
export { HomeScreen as Home } from '~/views/scenes/home';

// Drivers and rankings
export { DriversScreen as Drivers } from '~/views/scenes/drivers';
export { RankingScreen as Ranking } from '~/views/scenes/ranking';

// Profiles
export { CompareScreen as Compare } from '~/views/scenes/compare';
export { DriverProfileScreen as DriverProfile } from '~/views/scenes/driver-profile';
export { HowRatingsWorkScreen as HowRatingsWork } from '~/views/scenes/how-ratings-work';

// Events
export { EventResultsScreen as EventResults } from '~/views/scenes/event-results';
export { EventsScreen as Events } from '~/views/scenes/events';

// Tools and the notebook
export { ToolsScreen as Tools } from '~/views/scenes/tools';
export { NotebookScreen as Notebook } from '~/views/scenes/notebook';
export { NotebookEventScreen as NotebookEvent } from '~/views/scenes/notebook-event';
export { NotebookEventEditorScreen as NotebookEventEditor } from '~/views/scenes/notebook-event-editor';
export { RunEditorScreen as RunEditor } from '~/views/scenes/run-editor';

// Rivals and contests
export { ContestScreen as Contest } from '~/views/scenes/contest';
export { ContestsScreen as Contests } from '~/views/scenes/contests';
export { RivalsScreen as Rivals } from '~/views/scenes/rivals';
