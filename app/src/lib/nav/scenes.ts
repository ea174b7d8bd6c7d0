// Each screen, under the name of its route.
export { NotFoundScreen as NotFound } from '~/views/scenes/not-found';

// Accounts and Home
export { AccountScreen as Account } from '~/views/scenes/account';
export { MagicLinkScreen as MagicLink } from '~/views/scenes/magic-link';
export { SignInScreen as SignIn, SignInScreen as SignUp } from '~/views/scenes/sign-in';
export { StoredDataScreen as StoredData } from '~/views/scenes/stored-data';
export { HomeScreen as Home } from '~/views/scenes/home';

// Drivers and rankings

// Profiles

// Events

// Tools and the notebook

// Rivals and contests
