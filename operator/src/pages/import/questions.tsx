import { counted } from '@autocross/rules/words';
import { type ReactNode, useState } from 'react';
import { Link } from 'wouter';
import type { FilePlan, Question } from '../../api/types';
import { day } from '../../lib/words';
import { ActionButton } from '../../parts/action-button';
import { Form, typed } from '../../parts/form';
import { Folded, goToTop, Section } from '../../parts/page';
import { Table } from '../../parts/table';
import { type Answer, type Doubt, replan, sayOf, useImport } from './import-store';

/** A question about a header is one question, however many files have that header. */
export function doubtsOf(plans: readonly FilePlan[]): Doubt[] {
  const doubts = new Map<string, Doubt>();
  for (const { file, eventId, questions } of plans) {
    for (const question of questions) {
      const key = `${question.headerKey ?? file} ${question.id}`;
      if (!doubts.has(key)) doubts.set(key, { key, question, eventId, files: [] });
      doubts.get(key)!.files.push(file);
    }
  }
  return [...doubts.values()];
}

function filesText({ files }: Doubt): string {
  return files.length > 1 ? `${files[0]} and ${counted(files.length - 1, 'more file')}` : files[0]!;
}

function answerText({ choices, typed }: Question, answer: string): string {
  const label = choices.find(choice => choice.answer === answer)?.label;
  if (typed !== 'date') return label ?? answer;
  return label ? `${day(answer)} (${label})` : day(answer);
}

function QuestionCard({ doubt }: { doubt: Doubt }): ReactNode {
  const { key, question, eventId, files } = doubt;
  const { message, samples, choices, typed, guess } = question;
  const [answer, setAnswer] = useState('');
  return (
    <fieldset className="card">
      <legend>
        <small>{filesText(doubt)}</small>
        {message}
      </legend>
      {!!samples?.length && (
        <ul className="samples" aria-label="From the file">
          {samples.map((sample, at) => (
            <li key={at}>{sample}</li>
          ))}
        </ul>
      )}
      <div className={choices.length > 4 ? 'choices many' : 'choices'}>
        {choices.map(choice => (
          <label key={choice.answer}>
            <input
              type="radio"
              name={`${key} choice`}
              checked={answer === choice.answer}
              onChange={() => setAnswer(choice.answer)}
            />
            {answerText(question, choice.answer)}
            {choice.answer === guess && <span className="tag">likeliest</span>}
          </label>
        ))}
        {typed && (
          <label>
            {typed === 'date' ? 'Date' : 'Your own answer'}
            <input
              type={typed}
              value={answer}
              {...(typed === 'date' && { min: '1900-01-01', max: '2099-12-31' })}
              onChange={({ target }) => setAnswer(target.value)}
            />
          </label>
        )}
      </div>
      <input type="hidden" name={key} value={answer} />
      <div className="row">
        {eventId && <Link href={`/events/${eventId}`}>See event {eventId}</Link>}
        {!choices.some(({ label }) => /leave this file out/i.test(label)) && (
          <ActionButton
            label={files.length > 1 ? 'Leave these files out' : 'Leave this file out'}
            about={filesText(doubt)}
            look="link"
            onPress={() => sayOf(files, { use: 'never' })}
          />
        )}
      </div>
    </fieldset>
  );
}

export function Questions({ doubts }: { doubts: Doubt[] }): ReactNode {
  function send(form: FormData): Promise<void> {
    const given = doubts
      .map(doubt => ({ ...doubt, answer: typed(form, doubt.key) }))
      .filter(({ answer }) => answer);
    if (useImport.getState().step) throw new Error('Wait for this step to end.');
    if (!given.length) throw new Error('Answer a question first.');
    return replan(({ answers }) => ({ answers: [...answers, ...given] })).then(goToTop);
  }
  return (
    <Section title={counted(doubts.length, 'question')}>
      <Form label="Use these answers" onSend={send}>
        {doubts.map(doubt => (
          <QuestionCard key={doubt.key} doubt={doubt} />
        ))}
      </Form>
    </Section>
  );
}

export function GivenAnswers({ answers }: { answers: Answer[] }): ReactNode {
  const takeBack = (taken: Answer): Promise<void> =>
    replan(now => ({ answers: now.answers.filter(other => other !== taken) }));
  return (
    <Folded title={`Your ${counted(answers.length, 'answer')}`}>
      <Table
        label="Your answers"
        rows={answers}
        columns={[
          { title: 'File', cell: filesText },
          { title: 'Question', cell: ({ question }) => question.message },
          {
            title: 'Answer',
            cell: ({ question, answer }) => <b>{answerText(question, answer)}</b>,
          },
          {
            title: 'Actions',
            kind: 'actions',
            cell: answer => (
              <button type="button" className="link" onClick={() => takeBack(answer)}>
                Change
              </button>
            ),
          },
        ]}
      />
    </Folded>
  );
}
