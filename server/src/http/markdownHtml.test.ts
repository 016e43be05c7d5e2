import MarkdownIt from 'markdown-it';
import { expect, it } from 'vitest';
import cases from '../../test/fixtures/pastedMarkdown.json' with { type: 'json' };
import { renderMarkdownHtml } from './markdownHtml.js';

/** A line feed in HTML is only a space, so lines come from the tags. */
function listLines(html) {
  return html
    .replaceAll('\n', ' ')
    .replaceAll('<li>', '\n- ')
    .replace(/<(p|br)\b[^>]*>/g, '\n')
    .replace(/<[^>]+>/g, '')
    .split('\n')
    .map((line) => new MarkdownIt().utils.unescapeAll(line.trim()))
    .filter(Boolean);
}

// The app's MarkdownText.test.tsx expects the same of these cases.
it.each(cases)('renders $name', ({ source, lines, links }) => {
  const html = renderMarkdownHtml(source);

  expect({
    lines: listLines(html),
    links: [...html.matchAll(/href="(.*?)"/g)].map(([, url]) => url),
  }).toEqual({ lines, links });
});

it.each([
  ['bulleted', '\uf0b7\tRiz\r\n\uf0b7\tHuile\r\nMerci'],
  ['numbered', '1.\tRiz\r\n2.\tHuile\r\nMerci'],
])('ends a %s list from Word before the next paragraph', (_, source) => {
  expect(renderMarkdownHtml(source)).toMatch(
    /<li>Huile<\/li>\s*<\/[uo]l>\s*<p[^>]*>Merci/,
  );
});

it('omits an image of another server', () => {
  const html = renderMarkdownHtml(
    '![](https://example.org/a.png) ![](/media/a/large.webp)',
  );

  expect(html.match(/src=".*?"/g)).toEqual(['src="/media/a/large.webp"']);
});
