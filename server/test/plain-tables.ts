import { formatTime } from '@autocross/rules/time';
import type { FieldClass } from './timing-pages';
import { workbook } from './workbook';

function rowsOf(field: FieldClass[]) {
  const runLabels = field[0]!.drivers[0]!.days[0]!.map((_, at) => `Run ${at + 1}`);
  const entries = field.flatMap(({ code, indexed, drivers }) =>
    drivers.map(({ name, number, carClass, days, ms, paxMs }) => [
      indexed ? `${code}-${carClass}` : code,
      String(number),
      name,
      ...days[0]!.map(run => (run ? `${formatTime(run.ms)}+${run.cones}` : 'DNF')),
      formatTime(ms),
      formatTime(paxMs),
    ]),
  );
  return [['Class', 'Number', 'Driver', ...runLabels, 'Total', 'PAX time'], ...entries];
}

const lines = (field: FieldClass[], line: (cells: string[]) => string) =>
  rowsOf(field).map(line).join('\n');

/** A fictional one-day event as each kind of plain table. */
export const TABLE_PRINTERS = {
  CSV: (field: FieldClass[]) => lines(field, cells => cells.join()),
  Workbook: (field: FieldClass[]) => workbook({ Results: rowsOf(field) }),
  'HTML table': (field: FieldClass[]) =>
    `<table>${lines(field, cells => `<tr><td>${cells.join('<td>')}`)}</table>`,
  'Fixed-width text': (field: FieldClass[]) =>
    lines(field, cells => cells.map(cell => cell.padEnd(16)).join('')),
};
