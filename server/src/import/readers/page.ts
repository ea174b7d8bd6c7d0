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
const ENDS_IN_TIME = /\d[.,]\d{2,3}( ?\+ ?\d+)? ?\**$/;
const ENDS_IN_WHOLE_TIME = /\d[.,]\d{3}$/;
const HIDDEN = /display: ?none/i;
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

  const struck = struckIn($);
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
    visitInside(element);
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

  /** A time that is struck through is void. */
  function visitInside(element: Element): void {
    element.children.forEach(visit);
    if (struck.has(element) && ENDS_IN_TIME.test(text.slice(-20))) text += '+DNF';
  }

  function visitElement(element: Element): void {
    const { name, attribs } = element;
    if (inCell && HIDDEN.test(attribs.style ?? '')) return;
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
    // A figure that is set apart after a time counts its cones. A picture of one is a mark.
    const follows = (/^su[bp]$/.test(name) ? ENDS_IN_TIME : ENDS_IN_WHOLE_TIME).test(
      text.slice(-20),
    );
    if (follows && (name === 'sup' || /^\d\d?$/.test($(element).text()))) text += '+';
    const isCone = name === 'img' && /cone|pylon/i.test(`${attribs.src} ${attribs.alt}`);
    if (isCone && ENDS_IN_TIME.test(text.slice(-20))) text += '*';
    visitInside(element);
    if (breaks && !inCell) text += '\n';
  }

  $.root()[0]?.children.forEach(visit);
  endLooseText();
  return page;
}

/** By their tag, their own style, or a class that a style sheet strikes, as Excel's pages do. */
function struckIn($: CheerioAPI): Set<Element> {
  const rules = $('style').text().split('}');
  const classes = new Set(
    rules
      .filter(rule => rule.includes('line-through'))
      .flatMap(rule => rule.split('{')[0]!.split(','))
      .map(selector => selector.trim().split('.').slice(1).at(-1)),
  );
  const byClass = (classes.size > 0 ? $('[class]').toArray() : []).filter(({ attribs }) =>
    attribs.class!.split(/\s+/).some(name => classes.has(name)),
  );
  return new Set([...$('s, strike, del, .dnf, [style*="line-through"]').toArray(), ...byClass]);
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
