import { MarkdownIt } from 'react-native-markdown-display';
import { MARKDOWN_REPLACEMENTS } from '../../domain/api/rules.generated';

/** The options of the server's `markdownHtml.ts`, which renders the editor's preview. */
export const markdownParser = MarkdownIt({
  html: false,
  linkify: true,
}).disable('code');
markdownParser.linkify.set({ fuzzyLink: false, fuzzyEmail: true });

export function normalizeMarkdown(source: string): string {
  return MARKDOWN_REPLACEMENTS.reduce(
    (text, { pattern, replacement }) => text.replace(pattern, replacement),
    source,
  );
}
