// What a guest who reads results does not need. A browser loads it after the first screen.
export * as notebook from '~/store/notebook';

export { AccountScreen as Account } from '~/views/scenes/account';
export { ClaimProfileScreen as ClaimProfile } from '~/views/scenes/claim-profile';
export { ContestScreen as Contest } from '~/views/scenes/contest';
export { ContestsScreen as Contests } from '~/views/scenes/contests';
export { DeleteAccountScreen as DeleteAccount } from '~/views/scenes/delete-account';
export { MagicLinkScreen as MagicLink } from '~/views/scenes/magic-link';
export { NotebookScreen as Notebook } from '~/views/scenes/notebook';
export { NotebookEventScreen as NotebookEvent } from '~/views/scenes/notebook-event';
export { NotebookEventEditorScreen as NotebookEventEditor } from '~/views/scenes/notebook-event-editor';
export { PrivacyScreen as Privacy } from '~/views/scenes/privacy';
export { ReportScreen as Report } from '~/views/scenes/report';
export { ReportsScreen as Reports } from '~/views/scenes/reports';
export { RivalsScreen as Rivals } from '~/views/scenes/rivals';
export { RunEditorScreen as RunEditor } from '~/views/scenes/run-editor';
export { SignInScreen as SignIn } from '~/views/scenes/sign-in';
export { ToolsScreen as Tools } from '~/views/scenes/tools';
