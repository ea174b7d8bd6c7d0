import type { Question } from '../sport/question';

/** Options that settle a question as well as an answer does. */
function optionsFor({ code }: Question, eventId: string | null): string {
  if (code === 'date') return ' For one event, --date does the same, as does a date in its name.';
  if (!eventId) return '';
  if (code === 'part') return ` Or give --replace ${eventId}.`;
  return code === 'same-event' ? ` Or give --replace ${eventId}, or another --name.` : '';
}

/** How to answer a question from a script. */
export function howToAnswer(question: Question, eventId: string | null = null): string {
  const { id, choices, typed, guess } = question;
  const answers = choices
    .toSorted((a, b) => Number(b.answer === guess) - Number(a.answer === guess))
    .map(({ answer, label }) => `${answer} (${label}${answer === guess ? '; likeliest' : ''})`);
  if (typed) answers.push(typed === 'date' ? 'a date like 2026-05-17' : 'any text');
  return `Give --answer ${id}=ANSWER with ${answers.join(', or ')}.${optionsFor(question, eventId)}`;
}

export function questionText(question: Question, eventId: string | null = null): string {
  return `${question.message} ${howToAnswer(question, eventId)}`;
}
