import MarkdownIt from 'markdown-it';

/** The `zero` preset starts with every rule off, so HTML and images are never parsed. */
const parser = new MarkdownIt('zero', { breaks: true, linkify: true }).enable([
  'emphasis',
  'list',
  'blockquote',
  'link',
  'linkify',
  'newline',
  'escape',
]);
parser.validateLink = (url) => /^(https?:\/\/|mailto:)/i.test(url);
// Without a scheme, a missing space as in "went.to" would become a link.
parser.linkify.set({ fuzzyLink: false });

type Token = ReturnType<typeof parser.parse>[number];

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
  return buildNodeTree(parser.parse(markdown, {}));
}

function getNodeText(node: MarkdownNode): string {
  return node.text + node.children.map(getNodeText).join('') + (node.tag === 'p' ? '\n' : '');
}

export function convertMarkdownToText(markdown: string): string {
  return parseMarkdown(markdown).map(getNodeText).join('').trim();
}

export function convertMarkdownToHtml(markdown: string): string {
  return parser.render(markdown);
}

export function escapeHtml(text: string): string {
  return parser.utils.escapeHtml(text);
}
