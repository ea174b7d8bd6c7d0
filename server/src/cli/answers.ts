import { createInterface } from 'node:readline/promises';
import { InvalidArgumentError, Option } from 'commander';
import type { Instructions } from '../import/plan/instructions';
import { OperatorError } from '../operator-error';
import type { Question } from '../sport/question';
import { printError, terminalSafe } from './terminal';

const ANSWER = /^(?:([^=]*)#)?([^#=]+)=(.*)$/s;
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;

export interface GivenAnswer {
  /** Unset where it is for every file. */
  file?: string;
  id: string;
  answer: string;
}

export interface AnswerOptions {
  answer?: GivenAnswer[];
}

export function parseAnswer(text: string): GivenAnswer | undefined {
  const [, file, id, answer = ''] = ANSWER.exec(text) ?? [];
  return id ? { file, id, answer } : undefined;
}

export function answerOption(): Option {
  return new Option(
    '--answer <[file#]id=answer>',
    'answer a question, for every file or for one (can be repeated)',
  ).argParser((text, earlier: GivenAnswer[] = []) => {
    const given = parseAnswer(text);
    if (!given) throw new InvalidArgumentError('Write it like date=2026-05-17.');
    return [...earlier, given];
  });
}

/** Those for every file, or those for one. A later answer outranks an earlier. */
export function answersOf(given: readonly GivenAnswer[], file?: string): Record<string, string> {
  return Object.fromEntries(
    given.filter(other => other.file === file).map(({ id, answer }) => [id, answer]),
  );
}

/** As a plan's instructions take them. */
export function answersFor(given: readonly GivenAnswer[]): Pick<Instructions, 'answers' | 'files'> {
  const named = new Set(given.flatMap(({ file }) => file ?? []));
  const own = [...named].map(file => [file, { answers: answersOf(given, file) }]);
  return { answers: answersOf(given), files: Object.fromEntries(own) };
}

export function atTerminal(): boolean {
  return process.stdin.isTTY && process.stderr.isTTY;
}

async function prompt(text: string): Promise<string> {
  const terminal = createInterface(process.stdin, process.stderr);
  try {
    return (await terminal.question(terminalSafe(text))).trim();
  } catch {
    // Ctrl-C or Ctrl-D.
    throw new OperatorError('Stopped.');
  } finally {
    terminal.close();
  }
}

/** Asks until an answer fits. Nothing, if the operator leaves it open. */
export async function ask(about: string, question: Question): Promise<string | undefined> {
  const { message, samples, choices, typed, guess } = question;
  printError(`\n${about}: ${message}`);
  if (samples?.length) printError(`  For example: ${samples.join(' | ')}`);
  choices.forEach(({ answer, label }, at) => {
    printError(`  ${at + 1}. ${label} (${answer})${answer === guess ? ', the likeliest' : ''}`);
  });
  const wanted = [
    choices.length && 'a number',
    typed && (typed === 'date' ? 'a date like 2026-05-17' : 'your own answer'),
  ];
  for (;;) {
    const text = await prompt(`Type ${wanted.filter(Boolean).join(' or ')}, or Enter to pass: `);
    if (!text) return undefined;
    const choice = choices[Number(text) - 1] ?? choices.find(({ answer }) => answer === text);
    if (choice) return choice.answer;
    if (typed === 'text' || (typed && ISO_DATE.test(text))) return text;
  }
}

/** Tries something that can raise questions, and at a terminal asks them and tries again. */
export async function withAnswers<Outcome>(
  about: string,
  given: Record<string, string>,
  attempt: (answers: Record<string, string>) => Promise<Outcome>,
  questionsOf: (outcome: Outcome) => readonly Question[],
): Promise<Outcome> {
  const answers = { ...given };
  for (;;) {
    const outcome = await attempt(answers);
    const questions = atTerminal() ? questionsOf(outcome) : [];
    if (!questions.length) return outcome;
    for (const question of questions) {
      const answer = await ask(about, question);
      if (answer === undefined) return outcome;
      answers[question.id] = answer;
    }
  }
}
