import { type CheerioAPI, load } from 'cheerio';
import { Parser, type Token, Tokenizer } from 'parse5';
import { adapter, type Htmlparser2TreeAdapterMap } from 'parse5-htmlparser2-tree-adapter';
import { LIMITS, refuseOver } from '../../sport/limits';

/** Each attribute is compared with those before it, and no option or adapter sees a tag so early. */
class LimitedTokenizer extends Tokenizer {
  protected override _leaveAttrName(): void {
    super._leaveAttrName();
    const { attrs } = this.currentToken as Token.TagToken;
    refuseOver(LIMITS.tagAttributes, attrs.length, 'attributes in one tag');
  }
}

function counter(limit: number, what: string): (more?: number) => void {
  let count = 0;
  return (more = 1) => refuseOver(limit, (count += more), what);
}

/**
 * The parser slows with the square of the depth, and of what it has to move because it is out of
 * place. It also copies unclosed tags into every later paragraph, so that a small page can fill the
 * memory. So the limits are held while it works.
 */
export function parseHtml(html: string): CheerioAPI {
  const countDepth = counter(LIMITS.nesting, 'levels of nested tags');
  const countRow = counter(LIMITS.rows, 'rows');
  const countTag = counter(LIMITS.tags, 'tags');
  const countAttributes = counter(LIMITS.attributes, 'attributes');
  const countMoved = counter(LIMITS.misplacedTags, 'tags out of place');
  const treeAdapter: typeof adapter = {
    ...adapter,
    createElement(name, namespace, attributes) {
      countTag();
      countAttributes(attributes.length);
      if (name === 'tr') countRow();
      return adapter.createElement(name, namespace, attributes);
    },
    createCommentNode(text) {
      countTag();
      return adapter.createCommentNode(text);
    },
    adoptAttributes(element, attributes) {
      countAttributes(attributes.length);
      adapter.adoptAttributes(element, attributes);
    },
    appendChild(parent, node) {
      adapter.appendChild(parent, node);
      refuseOver(LIMITS.tagChildren, parent.children.length, 'items in one tag');
    },
    onItemPush() {
      countDepth();
      const unclosed = parser.activeFormattingElements.entries.length;
      refuseOver(LIMITS.misplacedTags, unclosed, 'tags out of place');
    },
    onItemPop: () => countDepth(-1),
    detachNode(node) {
      countMoved();
      adapter.detachNode(node);
    },
    insertBefore(...place) {
      countMoved();
      adapter.insertBefore(...place);
    },
    insertTextBefore(...place) {
      countMoved();
      adapter.insertTextBefore(...place);
    },
  };
  const parser = new Parser<Htmlparser2TreeAdapterMap>({ treeAdapter });
  parser.tokenizer = new LimitedTokenizer(parser.options, parser);
  parser.tokenizer.write(html, true);
  return load(parser.document);
}
