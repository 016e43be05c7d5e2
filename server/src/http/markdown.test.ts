import { expect, it } from 'vitest';
import { createExcerpt } from './markdown.js';

it.each([
  ['Un **don** [ici](https://oulfa.test).', 'Un don ici.'],
  ['Un\ndon.\n\n![Photo](/media/a)\n\nMerci.', 'Un don. Merci.'],
  ['Un rappel.\n\n> Une citation', 'Un rappel.'],
  ['## Titre\n\n- Riz\n- Huile', 'Titre Riz Huile'],
  ['Une très grande collecte alimentaire', 'Une très grande…'],
  ['🌙'.repeat(30), `${'🌙'.repeat(19)}…`],
])('converts %j to %j', (source, expected) => {
  expect(createExcerpt(source, 20)).toBe(expected);
});
