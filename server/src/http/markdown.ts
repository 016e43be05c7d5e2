import type { Token } from 'markdown-it';
import { parseMarkdown } from './markdownHtml.js';

/** Returns the opening paragraphs, or everything when the text opens with another block. */
function getLeadTokens(tokens: Token[]): Token[] {
  const endIndex = tokens.findIndex(
    ({ level, tag }) => level === 0 && tag !== 'p',
  );
  return endIndex > 0 ? tokens.slice(0, endIndex) : tokens;
}

/** Returns the start of `source` as plain text, cut between words, in `maxLength` characters at most. */
export function createExcerpt(source: string, maxLength: number): string {
  const text = getLeadTokens(parseMarkdown(source))
    .flatMap(({ children }) => (children ? [...children, null] : []))
    .map((token) => {
      if (!token || token.type.endsWith('break')) return ' ';
      return ['text', 'code_inline'].includes(token.type) ? token.content : '';
    })
    .join('')
    .replace(/[^\S\u00a0]+/g, ' ')
    .trim();
  // A character takes at most two UTF-16 units.
  const characters = [...text.slice(0, 2 * maxLength + 1)];
  if (characters.length <= maxLength) return text;
  const start = characters.slice(0, maxLength - 1).join('');
  return `${start.replace(/ [^ ]*$/, '')}…`;
}
