import MarkdownIt, { type Token } from 'markdown-it';
import {
  MARKDOWN_IMAGE_PATTERN,
  MARKDOWN_LINK_PATTERN,
  MARKDOWN_REPLACEMENTS,
} from '../sharedRules.js';

/** The options of the app's parser. Without `code`, an indented paragraph stays a paragraph. */
const parser = new MarkdownIt({ linkify: true, breaks: true }).disable('code');
// Without a scheme, two sentences that lack their space, as in "merci.Et", would be a link.
parser.linkify.set({ fuzzyLink: false, fuzzyEmail: true });

function applyInlineRules(tokens: Token[]): Token[] {
  for (const token of tokens.filter(({ type }) => type === 'link_open')) {
    if (MARKDOWN_LINK_PATTERN.test(String(token.attrGet('href')))) {
      token.attrPush(['target', '_blank']);
      token.attrPush(['rel', 'noreferrer']);
    } else {
      token.attrs = null;
    }
  }
  return tokens.filter(
    (token) =>
      token.type !== 'image' ||
      MARKDOWN_IMAGE_PATTERN.test(String(token.attrGet('src'))),
  );
}

export function parseMarkdown(source: string): Token[] {
  const text = MARKDOWN_REPLACEMENTS.reduce(
    (previous, { pattern, replacement }) =>
      previous.replace(pattern, replacement),
    source,
  );
  return parser.parse(text, {});
}

/** Renders as the app does, for the shared page and the back office's preview. HTML in `source` stays text. */
export function renderMarkdownHtml(source: string): string {
  const tokens = parseMarkdown(source);
  for (const token of tokens) {
    if (token.type === 'paragraph_open') token.attrSet('dir', 'auto');
    token.children &&= applyInlineRules(token.children);
  }
  return parser.renderer.render(tokens, parser.options, {});
}
