import { finishText } from './finish-text';
import { i18n } from './i18n';

test.each([
  ['finished', 3, 'final', '3rd of 7'],
  ['finished', 8, 'final', '8th'],
  ['dnf', 1, 'final', 'DNF'],
  ['dns', null, 'final', 'Did not start'],
  ['dns', null, 'scheduled', 'Entered'],
  ['dsq', null, 'live', 'Disqualified'],
] as const)('%s in place %s of a %s event reads “%s”', (status, position, eventStatus, text) => {
  expect(finishText(i18n.t, { status, position, fieldSize: 7 }, eventStatus)).toBe(text);
});
