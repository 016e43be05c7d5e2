import { expect, it } from 'vitest';
import { createTranslationLines } from '../../../test/quran.js';
import { parseTranslation } from './parseTranslation.js';

const lines = createTranslationLines();
const cleanContent = lines.join('\n');

function replaceLine262(line) {
  return lines.with(261, line).join('\n');
}

it.each([
  ['a BOM', `\ufeff${cleanContent}`],
  ['CRLF', lines.join('\r\n')],
  ['CR', lines.join('\r')],
  ['blank lines', `\n${lines.join('\n \n')}\n||\n`],
  ['comments', `# Titre\n${cleanContent}\n#  Source | 2020`],
  ['a header', `sourate|verset|texte\n${cleanContent}`],
  ['padded fields', replaceLine262(' 002 | 255 |  Verset 255 traduit. ')],
  ['quoted fields', replaceLine262('"2"|"255"|"Verset 255 traduit."')],
  ['an empty last column', lines.join('|\n')],
  ['semicolons', `sep=;\n${cleanContent.replaceAll('|', ';')}`],
  ['tabs', cleanContent.replaceAll('|', '\t')],
  ['another order', lines.toReversed().join('\n')],
])('reads a file with %s like a clean one', (_, content) => {
  expect(Object.fromEntries(parseTranslation(content))).toEqual(
    Object.fromEntries(parseTranslation(cleanContent)),
  );
});

it.each([
  ['2|255|Dis: "C\'est Lui" # Un', 'Dis\u00a0: "C’est Lui" # Un'],
  ['2|255|"Il dit ""Paix"""', 'Il dit "Paix"'],
  ['2,255,"Un, deux",', 'Un, deux'],
  ['2|255|Ve\u0301rite\u0301', 'Vérité'],
])('reads the text of %s', (line, expectedText) => {
  expect(parseTranslation(replaceLine262(line)).get('2:255')).toBe(
    expectedText,
  );
});

it.each([
  ['2|255|Texte<sup>1</sup>', 'Line 262: verse 2:255 must be plain text'],
  ['2:255 Texte', 'Line 262: expected surah|verse|text'],
  ['2|255| ', 'Line 262: verse 2:255 has no text'],
  ['2|255|Texte|note', 'Line 262: verse 2:255 has more than 3 fields'],
  ['2|287|Texte', 'Line 262: verse 2:287 does not exist'],
  ['2|254|Texte', 'Line 262: verse 2:254 is already on line 261'],
  ['2|255|V\ufffdrit\ufffd', 'Line 262: not valid UTF-8'],
  ['', 'Missing verses: 2:255'],
])('rejects the line "%s"', (line, expectedMessage) => {
  expect(() => parseTranslation(replaceLine262(line))).toThrow(expectedMessage);
});

it('lists only the first faults of a file in another format', () => {
  expect(() => parseTranslation(cleanContent.replaceAll('|', ' '))).toThrow(
    /Line 10: .*\nand 6226 more/,
  );
});
