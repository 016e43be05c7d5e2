import { render, screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import cases from '../../../server/test/fixtures/pastedMarkdown.json';
import { ServicesContext } from '../../hooks/useServices';
import { MarkdownText } from './MarkdownText';

function getText(node) {
  if (typeof node === 'string') return node;
  const text = (node.children ?? []).map(getText).join('');
  return node.type === 'View' ? `\n${text}\n` : text;
}

/** Each view is a line, and a list's bullet joins its item. */
function listLines() {
  return getText(screen.toJSON())
    .replace(/[·•]\n+/g, '- ')
    .split('\n')
    .filter(Boolean);
}

beforeEach(() => jest.useFakeTimers());

// The server's markdownHtml.test.ts expects the same of the editor's preview.
it.each(cases)('renders $name', async ({ source, lines, links }) => {
  const { services, device } = createTestServices();
  render(
    <ServicesContext value={services}>
      <MarkdownText text={source} />
    </ServicesContext>,
  );

  for (const link of screen.queryAllByRole('link')) await userEvent.press(link);

  expect({ lines: listLines(), links: device.getState().openedUrls }).toEqual({
    lines,
    links,
  });
});
