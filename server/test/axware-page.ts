import { readAxware } from '../src/import/readers/axware/read-axware';
import { readPage } from '../src/import/readers/page';

export const readAxwareHtml = (html: string) => readAxware(readPage(html));

/**
 * An AXWare-like page from lines of text. Cells are split at `|`, `^` starts a header row, and
 * `<5>` after a cell's text is its colspan. Every driver in these pages is fictional.
 */
export function axwarePage(rows: string, title = 'Lakeside - #3 - Spring Points - Sun 04-14-2024') {
  return `<html><body>
    <table>${[title, 'Final Results'].map(line => `<tr><th>${line}</th></tr>`).join('')}</table>
    <table>${tableRows(rows)}</table></body></html>`;
}

export function tableRows(rows: string) {
  return rows
    .trim()
    .split('\n')
    .map(line => rowHtml(line.trim()))
    .join('\n');
}

function rowHtml(line: string) {
  const tag = line.startsWith('^') ? 'th' : 'td';
  const cells = line.replace(/^\^/, '').split('|');
  const html = cells.map(cell => {
    const [, text, span = '1'] = /^(.*?)(?:<(\d+)>)?$/.exec(cell)!;
    return `<${tag} colspan=${span}>${text || '&nbsp;'}`;
  });
  return `<tr>${html.join('')}`;
}
