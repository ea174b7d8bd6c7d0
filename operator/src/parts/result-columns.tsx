import type { RunStatus } from '@autocross/rules/run';
import type { ReactNode } from 'react';
import type { Result, ResultLine } from '../api/types';
import { RESULT_STATUS_LABELS, RUN_STATUS_LABELS, time } from '../lib/words';
import type { Column } from './table';

type Run = ResultLine['runs'][number] & { status?: RunStatus; counts?: boolean };

function runText({ raw, cones, dnf, status = 'dnf' }: Run): string {
  if (dnf) return RUN_STATUS_LABELS[status];
  return cones ? `${time(raw)}+${cones}` : time(raw);
}

function Runs({ runs }: { runs: Run[] }): ReactNode {
  return [...new Set(runs.map(({ course }) => course))].map(course => (
    <div key={course} className="runs">
      {runs
        .filter(run => run.course === course)
        .map((run, at) =>
          run.counts ? <b key={at}>{runText(run)}</b> : <span key={at}>{runText(run)}</span>,
        )}
    </div>
  ));
}

/** The columns of a results table, for a plan and for a published event. */
export function resultColumns<Row extends Result | ResultLine>(
  driver: (row: Row) => ReactNode,
): Column<Row>[] {
  return [
    {
      title: 'Place',
      kind: 'unbroken',
      cell: ({ position, trophy }) => (
        <>
          {position} {trophy && <abbr title="Trophy">T</abbr>}
        </>
      ),
    },
    { title: 'No.', kind: 'figure', cell: ({ number }) => number },
    { title: 'Driver', cell: driver },
    {
      title: 'Car',
      cell: ({ car, carClass, classCode }) => (
        <>
          {car} {carClass && carClass !== classCode && <span className="tag">{carClass}</span>}
        </>
      ),
    },
    { title: 'Runs', cell: ({ runs }) => <Runs runs={runs} /> },
    {
      title: 'Time',
      kind: 'figure',
      cell: row => (
        <b>{row.status === 'finished' ? time(row.time) : RESULT_STATUS_LABELS[row.status]}</b>
      ),
    },
    { title: 'PAX', kind: 'figure', cell: ({ paxTime }) => time(paxTime) },
  ];
}
