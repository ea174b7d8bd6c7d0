import type { Finding } from '../../sport/finding';
import { givenDetails } from '../../sport/given-details';
import { type Answers, OpenQuestions, type Question } from '../../sport/question';
import type { SameEventCase } from './same-event';

// The questions that a plan asks. Each is asked once of a file at most, so its code is its ID.

function doubt(
  code: string,
  message: string,
  choices: Record<string, string>,
  more: Partial<Question> = {},
): Question {
  const listed = Object.entries(choices).map(([answer, label]) => ({ answer, label }));
  return { id: code, code, message, choices: listed, ...more };
}

/** The operator's answer. Throws `OpenQuestions` until there is one that fits. */
export function answerTo(question: Question, answers: Answers): string {
  const answer = answers[question.id];
  const fits =
    question.choices.some(choice => choice.answer === answer) ||
    (question.typed === 'date' && givenDetails.shape.date.safeParse(answer).success);
  if (answer === undefined || !fits) throw new OpenQuestions([question]);
  return answer;
}

const SKIP = { skip: 'Leave this file out' };

function dateDoubt(message: string, dates: Record<string, string>): Question {
  return doubt('date', message, dates, { typed: 'date' });
}

/** `hints` are the days that its name, or its folder's, could mean. */
export function noDate(hints: readonly string[]): Question {
  const choices = Object.fromEntries(
    hints.map(date => [date, 'From the name of its file or folder']),
  );
  return dateDoubt('The file has no date. On which day did its event start?', choices);
}

export function sharedDate(given: string, own: string | null): Question {
  return dateDoubt(
    `The date ${given} was given for files of several events. On which day did this one start?`,
    { ...(own && { [own]: "The file's own date" }), [given]: 'The date given' },
  );
}

export function unfinished(sign: string): Question {
  return doubt('status', `${sign}, so the file may have been saved during the event. Is it over?`, {
    final: 'Yes: rate it, and score its contest',
    live: 'No: show it as live',
  });
}

const SAME_EVENT_DOUBTS: Partial<Record<SameEventCase, (event: string) => string>> = {
  'second-session': event =>
    `It has the date and drivers of ${event} but other times, so it may be a correction or a second session.`,
  'other-format': event =>
    `It has the date and drivers of ${event}, so it may be the same results in another format.`,
  'other-drivers': event =>
    `It has the name and date of ${event} but other drivers, so it may be another heat.`,
  'other-list': event =>
    `It has the date and entrants of ${event} under another name, so it may be a newer entry list.`,
};

/** Nothing where the case leaves no doubt. */
export function sameEvent(because: SameEventCase, event: string): Question | undefined {
  const message = SAME_EVENT_DOUBTS[because]?.(event);
  if (!message) return undefined;
  return doubt('same-event', message, {
    ...(because === 'other-drivers' && { join: `Add its classes to ${event}` }),
    replace: `Put it in place of ${event}`,
    separate: 'Keep both events',
    ...SKIP,
  });
}

export function otherThanPinned(event: string): Question {
  return doubt('same-event', `The file seems to be of another day than ${event}.`, {
    replace: `Put it in place of ${event}`,
    separate: 'Keep both events',
    ...SKIP,
  });
}

/** The answer is the printed name, so that it cannot approve a file that prints another. */
export function otherClubNamed(printed: string, club: string): Question {
  return doubt('club', `The file names the club ${printed}. Is that ${club}?`, {
    [printed]: 'Yes, and do not ask again',
    no: 'No: leave this file out',
  });
}

export function twoVersions(path: string, rival: string): Question {
  return doubt(
    'version',
    `This file and ${rival} are versions of one event, and nothing in them says which is the later. Which stands?`,
    { [path]: 'This file', [rival]: 'The other' },
  );
}

export function onlyPart(leftOut: number, event: string): Question {
  return doubt('part', `This is only part of ${event}: it leaves out ${leftOut} of its drivers.`, {
    join: 'Update the classes that it has, and keep the others',
    replace: 'Drop the others',
    ...SKIP,
  });
}

export function losesRuns(event: string): Question {
  return doubt('no-runs', `These final results have totals only, and ${event} has every run.`, {
    replace: 'Use the totals, and drop the runs',
    ...SKIP,
  });
}

export function contradiction(findings: readonly Finding[], event: string): Question {
  const samples = findings.slice(0, 5).map(({ message }) => message);
  return doubt(
    'contradiction',
    `It would replace ${event}, but it contradicts itself, as after a change by hand. ${samples[0]}`,
    { replace: 'Publish it as printed', ...SKIP },
    { samples },
  );
}
