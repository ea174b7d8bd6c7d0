// Each screen, under the name of its route.
import { laterScene } from './later-scene';

export { CompareScreen as Compare } from '~/views/scenes/compare';
export { DriverProfileScreen as DriverProfile } from '~/views/scenes/driver-profile';
export { DriversScreen as Drivers } from '~/views/scenes/drivers';
export { EventResultsScreen as EventResults } from '~/views/scenes/event-results';
export { EventsScreen as Events } from '~/views/scenes/events';
export { HomeScreen as Home } from '~/views/scenes/home';
export { HowRatingsWorkScreen as HowRatingsWork } from '~/views/scenes/how-ratings-work';
export { NotFoundScreen as NotFound } from '~/views/scenes/not-found';
export { RankingScreen as Ranking } from '~/views/scenes/ranking';

export const Account = laterScene('Account');
export const ClaimProfile = laterScene('ClaimProfile');
export const Contest = laterScene('Contest');
export const Contests = laterScene('Contests');
export const DeleteAccount = laterScene('DeleteAccount');
export const MagicLink = laterScene('MagicLink');
export const Notebook = laterScene('Notebook');
export const NotebookEvent = laterScene('NotebookEvent');
export const NotebookEventEditor = laterScene('NotebookEventEditor');
export const Privacy = laterScene('Privacy');
export const Report = laterScene('Report');
export const Reports = laterScene('Reports');
export const Rivals = laterScene('Rivals');
export const RunEditor = laterScene('RunEditor');
export const SignIn = laterScene('SignIn');
export const Tools = laterScene('Tools');
export const SignUp = SignIn;
