import type { ReactNode } from 'react';

export interface Column<Row> {
  title: string;
  cell: (row: Row) => ReactNode;
  /** `figure` is set to the right, and `actions` has a title for screen readers only. */
  kind?: 'figure' | 'actions' | 'unbroken';
}

interface Props<Row> {
  label: string;
  columns: readonly (Column<Row> | false | undefined)[];
  rows: readonly Row[];
  /** Rows that follow each other with the same heading go under it. */
  headingOf?: (row: Row) => string;
  isMarked?: (row: Row) => boolean;
}

function groups<Row>({ rows, headingOf }: Props<Row>): { heading?: string; rows: Row[] }[] {
  const found: { heading?: string; rows: Row[] }[] = [];
  for (const row of rows) {
    const heading = headingOf?.(row);
    if (!found.length || found.at(-1)!.heading !== heading) found.push({ heading, rows: [] });
    found.at(-1)!.rows.push(row);
  }
  return found;
}

export function Table<Row extends object>(props: Props<Row>): ReactNode {
  const columns = props.columns.filter(column => !!column);
  return (
    <div className="table" role="group" aria-label={props.label} tabIndex={0}>
      <table>
        <thead>
          <tr>
            {columns.map(({ title, kind }) => (
              <th key={title} scope="col" className={kind}>
                <span className={kind === 'actions' ? 'unseen' : undefined}>{title}</span>
              </th>
            ))}
          </tr>
        </thead>
        {groups(props).map(({ heading, rows }, at) => (
          <tbody key={heading ?? at}>
            {heading && (
              <tr>
                <th scope="rowgroup" colSpan={columns.length}>
                  {heading}
                </th>
              </tr>
            )}
            {rows.map((row, place) => (
              <tr
                key={'id' in row ? String(row.id) : place}
                className={props.isMarked?.(row) ? 'marked' : undefined}
              >
                {columns.map(({ title, cell, kind }) => (
                  <td key={title} className={kind}>
                    {cell(row)}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        ))}
      </table>
    </div>
  );
}
