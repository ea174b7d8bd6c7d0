import type { CheckedEvent } from '../sport/finding';
import { LIMITS } from '../sport/limits';
import type { ParsedEvent } from '../sport/parsed-event';
import { printable } from '../sport/printable';
import { type Answers, Interview } from '../sport/question';
import { CHECKS } from './checks/contradictions';
import { dropDoubledRows } from './checks/doubled-rows';
import { holdToLimits } from './checks/hold-to-limits';
import { askOfOddHabits } from './checks/odd-habits';
import { settleOddMarks } from './checks/odd-marks';
import { runCheck } from './checks/run-check';
import { voidStandInTimes } from './checks/stand-in-times';

const LONGEST_WARNING = 400;

/** Holds any reader's event against the limits and against itself. Throws `OpenQuestions`. */
export function checkEvent(read: ParsedEvent, answers: Answers = {}): CheckedEvent {
  const event = holdToLimits(read);
  voidStandInTimes(event.classes);
  const interview = new Interview(answers);
  const settled = [...settleOddMarks(event.classes, interview), ...dropDoubledRows(event.classes)];
  // The answers change the totals that are checked.
  interview.close();
  const habits = askOfOddHabits(event.classes, interview);
  const findings = CHECKS.flatMap(check => runCheck(check, event.classes, interview));
  interview.close();

  const warnings = [
    ...event.warnings,
    ...settled,
    ...habits,
    ...findings.map(({ message }) => message),
  ];
  const shown = warnings.slice(0, LIMITS.warnings).map(text => printable(text, LONGEST_WARNING));
  if (warnings.length > shown.length) {
    shown.push(`${warnings.length - shown.length} more warnings are left out.`);
  }
  return { ...event, warnings: shown, findings };
}
