import { type CheerioAPI, load } from 'cheerio';
import { adapter } from 'parse5-htmlparser2-tree-adapter';
import { LIMITS, refuseOver } from '../../limits';

/**
 * The parser slows with the square of the depth, and of what it has to move out of tables because
 * it is in no cell. So the limits are held while it works.
 */
export function parseHtml(html: string): CheerioAPI {
  let depth = 0;
  let rows = 0;
  let strays = 0;
  const countStray = (): void => refuseOver(LIMITS.rows, ++strays, 'items between table cells');
  const treeAdapter: typeof adapter = {
    ...adapter,
    onItemPush(element) {
      refuseOver(LIMITS.nesting, ++depth, 'levels of nested tags');
      if (element.name === 'tr') refuseOver(LIMITS.rows, ++rows, 'rows');
    },
    onItemPop: () => void depth--,
    insertBefore(...place) {
      countStray();
      adapter.insertBefore(...place);
    },
    insertTextBefore(...place) {
      countStray();
      adapter.insertTextBefore(...place);
    },
  };
  return load(html, { treeAdapter });
}
