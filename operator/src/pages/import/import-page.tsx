import { counted, joinFacts } from '@autocross/rules/words';
import { type ReactNode, useEffect } from 'react';
import { ActionButton } from '../../parts/action-button';
import { DetailsForm } from '../../parts/details-form';
import { DialogButton } from '../../parts/dialog';
import { Failure } from '../../parts/notice';
import { goToTop, Page, Section } from '../../parts/page';
import { Table } from '../../parts/table';
import { DropZone } from './drop-zone';
import { EventPlan, eventsOf } from './event-plan';
import { isFinished, publish, replan, sayOf, startOver, tryAgain, useImport } from './import-store';
import { Progress } from './progress';
import { doubtsOf, GivenAnswers, Questions } from './questions';

function useAskBeforeLeaving(isAsked: boolean): void {
  useEffect(() => {
    if (!isAsked) return;
    const ask = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [isAsked]);
}

export function ImportPage(): ReactNode {
  const now = useImport();
  const { sent, unsent, plans, answers, replacing, forAll, own, step, failure, isPublished } = now;
  useAskBeforeLeaving(!!step || (answers.length > 0 && !isPublished));

  const doubts = doubtsOf(plans);
  const events = eventsOf(plans);
  const changing = events.filter(([{ outcome }]) => outcome !== 'unchanged').length;
  const waiting = plans.filter(({ outcome }) => outcome === 'waiting').length;
  const refused = [
    ...unsent,
    ...plans.flatMap(({ file, outcome, message }) =>
      outcome === 'refused' ? { file, cause: message } : [],
    ),
  ];
  const summary = joinFacts([
    changing
      ? `${counted(changing, 'event')} ${isPublished ? 'published' : 'ready'}`
      : !waiting && 'Nothing new to publish',
    waiting > 0 && `${counted(waiting, 'file')} waiting for an answer`,
    refused.length > 0 && `${counted(refused.length, 'file')} left out`,
  ]);

  return (
    <Page title="Import">
      {replacing && !isPublished && (
        <p className="card marked">
          <span>
            These files will replace the results of <b>{replacing.name}</b>. Your edits stay.{' '}
            <button type="button" className="link" onClick={startOver}>
              Cancel
            </button>
          </span>
        </p>
      )}
      <DropZone isEmpty={!sent.size} />
      {doubts.length > 0 && <Questions doubts={doubts} />}
      {answers.length > 0 && !isFinished(now) && <GivenAnswers answers={answers} />}
      {refused.length > 0 && (
        <Section
          title={`${counted(refused.length, 'file')} left out`}
          actions={unsent.length > 0 && <ActionButton label="Send again" onPress={tryAgain} />}
        >
          <Table
            label="Files left out"
            rows={refused}
            columns={[
              { title: 'File', cell: ({ file }) => file },
              { title: 'Why', cell: ({ cause }) => cause },
              {
                title: 'Actions',
                kind: 'actions',
                cell: ({ file }) =>
                  own[file]?.use === 'never' && (
                    <ActionButton
                      label="Put back"
                      about={file}
                      look="link"
                      onPress={() => sayOf([file], { use: undefined })}
                    />
                  ),
              },
            ]}
          />
        </Section>
      )}
      {events.length > 0 && (
        <Section
          title={counted(events.length, 'event')}
          actions={
            events.length > 1 &&
            !isPublished && (
              <DialogButton label="Set details for all" title="Details for every event here">
                <DetailsForm
                  forMany
                  details={forAll}
                  onSave={details => replan(() => ({ forAll: { ...forAll, ...details } }))}
                />
              </DialogButton>
            )
          }
        >
          {events.map(files => (
            <EventPlan key={files[0].file} files={files} isAlone={events.length === 1} />
          ))}
        </Section>
      )}
      {!sent.size && <Failure>{failure}</Failure>}
      {sent.size > 0 && (
        <div className="bar">
          <div role="status">{step ? <Progress /> : !failure && <b>{summary}</b>}</div>
          <Failure>{failure}</Failure>
          <button type="button" aria-disabled={!!step} onClick={startOver}>
            {isFinished(now) ? 'Import more' : 'Start over'}
          </button>
          {failure ? (
            <button type="button" className="primary" onClick={tryAgain}>
              Try again
            </button>
          ) : (
            changing > 0 &&
            !isPublished && (
              <button
                type="button"
                className="primary"
                aria-disabled={!!step}
                onClick={() => publish().then(goToTop)}
              >
                Publish {counted(changing, 'event')}
              </button>
            )
          )}
        </div>
      )}
    </Page>
  );
}
