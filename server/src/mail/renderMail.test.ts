import { expect, it } from 'vitest';
import { renderMail } from './renderMail.js';

const MARKUP = '<b title="x">&';

const CONTENT = {
  subject: MARKUP,
  heading: MARKUP,
  paragraphs: [MARKUP],
  details: [{ label: MARKUP, value: MARKUP }],
  code: MARKUP,
  action: { label: MARKUP, url: `https://oulfa.test/${MARKUP}` },
  note: MARKUP,
};

it('escapes every field in the HTML part', () => {
  const { html } = renderMail(CONTENT);

  expect(html.split('&lt;b title=&quot;x&quot;&gt;&amp;')).toHaveLength(10);
  expect(html).not.toContain('<b ');
});

it('writes the same content as plain text', () => {
  const { text } = renderMail({
    subject: 'Objet',
    heading: 'Nouvelle demande',
    paragraphs: [MARKUP],
    details: [{ label: 'Nom', value: 'Amina' }],
    action: { label: 'Ouvrir', url: 'https://oulfa.test/a' },
  });

  expect(text.split('\n\n')).toEqual([
    'Nouvelle demande',
    MARKUP,
    'Nom\u00a0: Amina',
    'Ouvrir\u00a0:\nhttps://oulfa.test/a',
    'L’équipe Oulfa',
  ]);
});
