// One file a feature. Its name is the first part of a key: t('common.retry').
export { default as common } from './common.json';
export { default as titles } from './titles.json';
export { default as linkPreview } from './link-preview.json';

// Accounts and Home
export { default as account } from './account.json';
export { default as home } from './home.json';

// Drivers and rankings
export { default as drivers } from './drivers.json';

// Profiles
export { default as compare } from './compare.json';
export { default as howRatingsWork } from './how-ratings-work.json';
export { default as pace } from './pace.json';
export { default as profile } from './profile.json';
export { default as ratingChart } from './rating-chart.json';
export { default as report } from './report.json';
export { default as result } from './result.json';

// Events
export { default as eventResults } from './event-results.json';
export { default as events } from './events.json';

// Tools and the notebook
export { default as notebook } from './notebook.json';
export { default as tools } from './tools.json';

// Rivals and contests
export { default as contests } from './contests.json';
export { default as rivals } from './rivals.json';
