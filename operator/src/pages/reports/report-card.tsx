import { counted, joinFacts } from '@autocross/rules/words';
import {
  MOST_REPORT_CHARACTERS,
  type ReportKind,
  type ReportRuling,
} from '@autocross/rules/report';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { byId, client } from '../../api/client';
import type { Report, Result } from '../../api/types';
import { day, moment } from '../../lib/words';
import { ActionButton } from '../../parts/action-button';
import { DialogButton } from '../../parts/dialog';
import { Field, Form, typed } from '../../parts/form';
import { resultColumns } from '../../parts/result-columns';
import { Table } from '../../parts/table';
import { Dossiers } from '../drivers/dossiers';
import { undoRuling } from '../drivers/rulings';
import { CorrectButton } from '../events/result-form';

const KINDS: Record<ReportKind, string> = {
  'not-mine': 'This result is not mine',
  'also-me': 'This other profile is also me',
  'wrong-result': 'This result is wrong',
  withhold: 'Withhold my name',
};

const RULINGS: Record<ReportRuling, { button: string; done: string }> = {
  split: { button: 'Split it off', done: 'Split off' },
  merge: { button: 'Merge them', done: 'Merged' },
  hide: { button: 'Hide the name', done: 'Hidden' },
  corrected: { button: 'Mark as corrected', done: 'Corrected' },
  decline: { button: 'Decline', done: 'Declined' },
};

function Evidence({ report }: { report: Report }): ReactNode {
  const { words, result, detail, printed, dossiers, notes, reporter } = report;
  return (
    <>
      {words && <blockquote>{words}</blockquote>}
      {result && (
        <p>
          <Link
            href={`/events/${result.eventId}?${new URLSearchParams({ class: result.classCode })}`}
          >
            {result.eventName}
          </Link>{' '}
          <span className="quiet">
            {joinFacts([
              day(result.date),
              result.classCode,
              printed &&
                `printed as ${joinFacts([printed.name, printed.town, printed.region, printed.memberNumber])}`,
            ])}
          </span>
        </p>
      )}
      {detail && (
        <Table
          label="The result"
          rows={[detail]}
          columns={resultColumns<Result>(({ driverName }) => driverName)}
        />
      )}
      {dossiers.length > 0 && <Dossiers drivers={dossiers} />}
      <ul>
        {notes.map(note => (
          <li key={note}>{note}</li>
        ))}
        <li>
          The account was made on {day(reporter.since)}, and its address is{' '}
          {reporter.emailProven ? 'proven' : 'not proven'}. It has sent{' '}
          {counted(reporter.reports, 'report')}, with {reporter.declined || 'none'} declined.
        </li>
      </ul>
    </>
  );
}

function Rulings({ report: { id, remedy, detail } }: { report: Report }): ReactNode {
  async function settle(ruling: ReportRuling, reply?: string): Promise<string> {
    await client.POST('/operator/reports/{id}/ruling', { ...byId(id), body: { ruling, reply } });
    return `${RULINGS[ruling].done}. The driver can see the outcome.`;
  }
  const withReply = (ruling: ReportRuling, label: string): ReactNode => (
    <DialogButton label={label} title="Your reply to the driver">
      <Form label={RULINGS[ruling].button} onSend={form => settle(ruling, typed(form, 'reply'))}>
        <Field label="Reply" name="reply" required maxLength={MOST_REPORT_CHARACTERS} />
      </Form>
    </DialogButton>
  );
  return (
    <div className="row">
      {remedy === 'corrected' && detail && <CorrectButton result={detail} look="primary" />}
      <ActionButton
        label={RULINGS[remedy].button}
        look={remedy === 'corrected' ? undefined : 'primary'}
        onPress={() => settle(remedy)}
      />
      {withReply(
        'corrected',
        remedy === 'corrected' ? 'Mark as corrected, with a reply' : 'Dealt with another way',
      )}
      {withReply('decline', 'Decline')}
    </div>
  );
}

export function ReportCard({ report }: { report: Report }): ReactNode {
  const { kind, driver, createdAt, ruling, rulingId, reply } = report;
  const title = joinFacts([KINDS[kind], driver?.name]);
  return (
    <article className="card" aria-label={title}>
      <div className="heading">
        <h2>{title}</h2>
        <span className="quiet">{moment(createdAt)}</span>
      </div>
      <Evidence report={report} />
      {ruling ? (
        <div className="row">
          <b>{joinFacts([RULINGS[ruling].done, reply])}</b>
          {rulingId && (
            <ActionButton
              label="Undo"
              about={title}
              look="link"
              onPress={() => undoRuling(rulingId)}
            />
          )}
        </div>
      ) : (
        <Rulings report={report} />
      )}
    </article>
  );
}
