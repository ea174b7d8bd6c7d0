import { formatOrdinal } from './format';

it('groups the thousands of a place, as of the field that it is out of', () => {
  expect([3, 112, 1059].map(formatOrdinal)).toEqual(['3rd', '112th', '1,059th']);
});
