import { type CheerioAPI, load } from 'cheerio';
import { type AnyNode, type Element, isComment, isTag, isText } from 'domhandler';
import { clipped, LIMITS, refuseOver } from '../../sport/limits';

export interface Cell {
  /** Split at each `<br>`, blank lines kept: early pages stack runs by line. */
  lines: string[];
  text: string;
  /** How many columns it covers. */
  span: number;
}

/** A table row, or a line of text outside any table as a row of one cell. */
export interface Row {
  cells: Cell[];
  /** The name of a link target in the row, which AXWare puts where a class starts. */
  anchor: string | null;
}

/** What a page prints, in order, without its markup. */
export interface Page {
  rows: Row[];
  title: string;
  /** Comments and the description, which name the licence holder and the day of export. */
  notes: string[];
  /** The targets of links within the page. */
  links: string[];
  /** The markup, for what the rows do not show. */
  $: CheerioAPI;
}

const MAX_SPAN = 100;
const UNPRINTED = new Set(['script', 'style', 'noscript', 'select', 'template']);
const STRUCK = /^(s|strike|del)$/;
const ENDS_IN_TIME = /\d[.,]\d{2,3}( ?\+ ?\d+)? ?$/;
const BREAKS_LINE = /^(br|p|div|h[1-6]|li|hr|center|caption|table|td|th|body)$/;

export function readPage(html: string): Page {
  const $ = load(html);
  const page: Page = { rows: [], title: '', notes: [], links: [], $ };
  const holdsTable = new Set<AnyNode | null>();
  for (const table of $('table')) {
    for (let node = table.parent; node && !holdsTable.has(node); node = node.parent) {
      holdsTable.add(node);
    }
  }

  let text = '';
  let anchor: string | null = null;
  let inCell = false;
  let cellHasText = false;
  let gridSize = 0;

  function addRow(row: Row, width: number): void {
    refuseOver(LIMITS.rows, page.rows.push(row), 'rows');
    // Runs may be stacked in cells, so each line of a row costs as much as a row.
    const depth = Math.max(0, ...row.cells.map(({ lines }) => lines.length));
    refuseOver(LIMITS.cells, (gridSize += width * depth), 'cells');
  }

  function endLooseText(): void {
    for (const line of linesOf(text).filter(Boolean)) {
      addRow({ cells: [{ lines: [line], text: line, span: 1 }], anchor: null }, 1);
    }
    text = '';
  }

  function readCell(element: Element): Cell {
    inCell = true;
    cellHasText = false;
    element.children.forEach(visit);
    const lines = linesOf(text);
    inCell = false;
    text = '';
    refuseOver(LIMITS.rows, lines.length, 'rows');
    return {
      lines,
      text: clipped(lines.filter(Boolean).join(' ')),
      span: spanOf(element, 'colspan'),
    };
  }

  /** By column, how many more rows a cell from above still covers. */
  let covered: number[] = [];

  function readRow(element: Element): void {
    endLooseText();
    const cells: Cell[] = [];
    let column = 0;
    for (const child of element.children.filter(isTag)) {
      for (; covered[column]; column++) cells.push({ lines: [], text: '', span: 1 });
      const cell = readCell(child);
      covered[column] = spanOf(child, 'rowspan');
      cells.push(cell);
      column += cell.span;
      refuseOver(LIMITS.columns, column, 'columns');
    }
    covered = covered.map(rows => Math.max(rows - 1, 0));
    addRow({ cells, anchor }, column);
    anchor = null;
  }

  function visit(node: AnyNode): void {
    if (isText(node)) {
      text += node.data.replace(/\s+/g, ' ');
      cellHasText ||= /\S/.test(node.data);
    } else if (isComment(node)) page.notes.push(node.data.trim());
    else if (isTag(node) && !UNPRINTED.has(node.name)) visitElement(node);
  }

  function visitElement(element: Element): void {
    const { name, attribs } = element;
    if (name === 'title') return void (page.title ||= linesOf($(element).text()).join(' '));
    if (name === 'tr' && !holdsTable.has(element)) return readRow(element);
    if (name === 'table') covered = [];
    if (name === 'meta' && attribs.content) page.notes.push(attribs.content);
    if (name === 'a') {
      const target = attribs.href?.split('#')[1];
      if (target) page.links.push(target);
      anchor = attribs.name ?? attribs.id ?? anchor;
    }
    const breaks = BREAKS_LINE.test(name);
    if (breaks && (name === 'br' || !inCell || cellHasText)) text += '\n';
    // A raised figure after a time counts its cones, and a time that is struck through is void.
    if (name === 'sup' && ENDS_IN_TIME.test(text.slice(-20))) text += '+';
    element.children.forEach(visit);
    if (STRUCK.test(name) && ENDS_IN_TIME.test(text.slice(-20))) text += '+DNF';
    if (breaks && !inCell) text += '\n';
  }

  $.root()[0]?.children.forEach(visit);
  endLooseText();
  return page;
}

function linesOf(text: string): string[] {
  return text.split('\n').map(line => clipped(line.replace(/\s+/g, ' ')));
}

function spanOf(cell: Element, attribute: 'colspan' | 'rowspan'): number {
  return Math.min(Math.max(Math.trunc(Number(cell.attribs[attribute])) || 1, 1), MAX_SPAN);
}

/** The row's cells by column, a wide cell followed by a gap for each further column. */
export function byColumn(row: Row): (Cell | undefined)[] {
  return row.cells.flatMap(cell => [cell, ...Array<undefined>(cell.span - 1)]);
}
