import MarkdownIt from 'markdown-it';

const markdown = new MarkdownIt();

/** Returns the start of `source` as plain text, cut between words, in `maxLength` characters at most. */
export function createExcerpt(source: string, maxLength: number): string {
  const text = markdown
    .parse(source, {})
    .flatMap(({ children }) => (children ? [...children, null] : []))
    .map((token) => {
      if (!token || token.type.endsWith('break')) return ' ';
      return ['text', 'code_inline'].includes(token.type) ? token.content : '';
    })
    .join('')
    .replace(/[^\S\u00a0]+/g, ' ')
    .trim();
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  const start = characters.slice(0, maxLength - 1).join('');
  return `${start.replace(/ [^ ]*$/, '')}…`;
}
