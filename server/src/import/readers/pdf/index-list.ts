import { groupBy } from '@autocross/rules/collections';
import { bareCode, isCountedClass, plainClassCode } from '../../../sport/class-codes';
import type { ParsedClass, ParsedEntry, ParsedEvent } from '../../../sport/parsed-event';
import { FileRefusal } from '../../../sport/refusal';
import { type Field, fieldColumns, labelOf } from '../labels';
import type { PdfReader } from './open-pdf';
import { readTotalCell, resultStatusOf } from '../run-text';
import { tableOf } from './table';
import { readTitle } from './title';

const TITLE = /\b(overall indexed|rtp index) results\b/i;
const PART_OF_EVENT =
  /\b((mon|tues|wednes|thurs|fri|satur|sun)day only|day ?(1|2|one|two)|(east|west) course)\b/i;
const TITLE_LINES = 4;

/** The SCCA's list of a whole national field by index time. It has totals, and no runs or trophies. */
export const indexList: PdfReader = {
  claims: ({ lines }) => lines.slice(0, TITLE_LINES).some(({ text }) => TITLE.test(text)),

  read({ lines }): ParsedEvent {
    const rows = tableOf(lines);
    const headerAt = rows.findIndex(({ kind }) => kind === 'header');
    const title = rows.slice(0, headerAt).flatMap(({ cells }) => cells);
    const [part] = PART_OF_EVENT.exec(title.join(' ')) ?? [];
    if (part) {
      throw new FileRefusal(
        `This list is of part of an event ("${part}"). Import the final list or the class results.`,
      );
    }
    const labels = rows[headerAt]?.cells.map(labelOf) ?? [];
    const columns = fieldColumns(labels);
    if ([columns.name, columns.classCode, columns.total, columns.paxTime].includes(undefined)) {
      throw new FileRefusal(
        "This list lacks a driver's name, class, total or index time. Import the class results.",
      );
    }
    // Any other place is among the whole field.
    if (!labels[columns.position ?? -1]?.startsWith('class')) delete columns.position;

    const listed = rows
      .filter(({ kind }) => kind === 'entry')
      .map(({ cells }) => listedOf(field => cells[columns[field] ?? -1] ?? ''));
    return {
      format: 'Index list PDF',
      ...readTitle(title),
      status: 'final',
      classes: [...groupBy(listed, ({ code }) => code)].map(([code, members]): ParsedClass => {
        const entries = members.map(({ entry }) => entry);
        const indexed = entries.some(({ carClass }) => carClass !== null);
        return { code, name: null, counted: isCountedClass(code, null), indexed, entries };
      }),
      warnings: [],
    };
  },
};

/** `S3/SST` is the class scored in, and then the car's class. */
function listedOf(cell: (field: Field) => string): { code: string; entry: ParsedEntry } {
  const [code = '', carClass = ''] = cell('classCode').split('/');
  const [timeMs = null, paxMs = null] = [cell('total'), cell('paxTime')].map(
    text => readTotalCell(text).totalMs,
  );
  const finished = timeMs !== null || paxMs !== null;
  return {
    code: plainClassCode(code),
    entry: {
      name: cell('name'),
      town: null,
      memberNumber: null,
      region: null,
      car: cell('car'),
      number: cell('number'),
      carClass: bareCode(carClass) || null,
      position: Number(cell('position')) || null,
      trophy: null,
      status: finished ? null : resultStatusOf(cell('total') || cell('paxTime'), []),
      timeMs,
      paxMs,
      index: Number(cell('index')) || null,
      runs: [],
    },
  };
}
