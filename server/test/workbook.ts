import { strToU8, zipSync } from 'fflate';

/** A number with `as` is stored the way Excel stores a date or a time typed as 1:02.345. */
type Cell = string | number | null | { as: 'date' | 'time'; days: number };

const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(cell: Cell, address: string) {
  if (cell === null) return '';
  if (typeof cell === 'string') {
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  }
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  return `<c r="${address}" s="${cell.as === 'date' ? 1 : 2}"><v>${cell.days}</v></c>`;
}

function rowXml(cells: Cell[], above: number) {
  const xml = cells.map((cell, at) => cellXml(cell, String.fromCharCode(65 + at) + (above + 1)));
  return `<row r="${above + 1}">${xml.join('')}</row>`;
}

/** An xlsx file. A sheet is its rows, or the XML of its rows. */
export function workbook(sheets: Record<string, Cell[][] | string>) {
  const all = Object.entries(sheets);
  const each = (xml: (name: string, id: number) => string) =>
    all.map(([name], id) => xml(name, id + 1)).join('');
  const parts = {
    '[Content_Types].xml':
      '<Types><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>',
    'xl/workbook.xml': `<workbook xmlns:r="${OFFICE}"><sheets>${each((name, id) => `<sheet name="${name}" sheetId="${id}" r:id="r${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, id) => `<Relationship Id="r${id}" Type="${OFFICE}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}<Relationship Id="styles" Type="${OFFICE}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="47"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      all.map(([, rows], id) => [
        `xl/worksheets/sheet${id + 1}.xml`,
        `<worksheet><sheetData>${typeof rows === 'string' ? rows : rows.map(rowXml).join('')}</sheetData></worksheet>`,
      ]),
    ),
  };
  const files = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1, mtime: '2026-01-01' }));
}
