import MarkdownIt from 'markdown-it';

type Parser = InstanceType<typeof MarkdownIt>;
type Token = ReturnType<Parser['parse']>[number];

/** markdown-it silently drops the content of blocks that are nested this deeply. */
const MAX_NESTING_LEVEL = 19;

/** The `zero` preset starts with every rule off, so HTML and images are never parsed. */
function createParser(blockRules: string[]): Parser {
  const parser = new MarkdownIt('zero', { breaks: true, linkify: true });
  parser.enable([...blockRules, 'emphasis', 'link', 'linkify', 'newline', 'escape']);
  parser.validateLink = (url) => /^(https?:\/\/|mailto:)/i.test(url);
  // Without a scheme, a missing space as in "went.to" would become a link.
  parser.linkify.set({ fuzzyLink: false });
  return parser;
}

const blockParser = createParser(['list', 'blockquote']);
const paragraphParser = createParser([]);

function tokenizeMarkdown(markdown: string): Token[] {
  const tokens = blockParser.parse(markdown, {});
  const isTruncated = tokens.some(({ level }) => level >= MAX_NESTING_LEVEL);
  return isTruncated ? paragraphParser.parse(markdown, {}) : tokens;
}

/** An HTML element such as `strong` or `li`, or a run of text when `tag` is `text`. */
export interface MarkdownNode {
  tag: string;
  text: string;
  attributes: Record<string, string | number>;
  children: MarkdownNode[];
}

function buildNodeTree(tokens: Token[]): MarkdownNode[] {
  const rootNodes: MarkdownNode[] = [];
  const openNodes: MarkdownNode[] = [];
  for (const token of tokens.flatMap((block) => block.children ?? [block])) {
    const siblings = openNodes.at(-1)?.children ?? rootNodes;
    if (token.nesting === -1) {
      openNodes.pop();
    } else if (token.nesting === 1) {
      const node = {
        tag: token.tag,
        text: '',
        attributes: Object.fromEntries(token.attrs ?? []),
        children: [],
      };
      siblings.push(node);
      openNodes.push(node);
    } else {
      siblings.push({
        tag: 'text',
        text: token.tag === 'br' ? '\n' : token.content,
        attributes: {},
        children: [],
      });
    }
  }
  return rootNodes;
}

export function parseMarkdown(markdown: string): MarkdownNode[] {
  return buildNodeTree(tokenizeMarkdown(markdown));
}

function getNodeText(node: MarkdownNode): string {
  return node.text + node.children.map(getNodeText).join('') + (node.tag === 'p' ? '\n' : '');
}

export function convertMarkdownToText(markdown: string): string {
  return parseMarkdown(markdown).map(getNodeText).join('').trim();
}

export function convertMarkdownToHtml(markdown: string): string {
  return blockParser.renderer.render(tokenizeMarkdown(markdown), blockParser.options, {});
}

export function escapeHtml(text: string): string {
  return blockParser.utils.escapeHtml(text);
}
