// Each screen, under the name of its route.
export { NotFoundScreen as NotFound } from '~/views/scenes/not-found';

// Accounts and Home
export { HomeScreen as Home } from '~/views/scenes/home';

// Drivers and rankings

// Profiles

// Events

// Tools and the notebook

// Rivals and contests
