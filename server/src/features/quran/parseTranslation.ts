import {
  applyFrenchTypography,
  getVerseId,
  listAllVerses,
  type Translation,
} from './quranText.js';

const MAX_TEXT_LENGTH = 5000;
const MAX_LISTED_PROBLEM_COUNT = 10;
const VERSE_LINE = /^"?(\d+)"?\s*\|\s*"?(\d+)"?\s*\|(.*)$/s;
const HEADER_LINE = /^"?(surah?|sourate)"?\s*\|/i;
const BLANK_OR_COMMENT_LINE = /^(#|[\s|]*$)/;
/** A decoder puts U+FFFD for invalid UTF-8, and UTF-16 text is full of U+0000. */
const UNDECODABLE_CHARACTERS = ['\ufffd', '\0'];

interface VerseLine {
  verseId: string;
  text: string;
}

/** Undoes a spreadsheet's quoting, in which each inner quote is doubled. */
function unquoteField(field: string): string {
  const content = /^"((?:[^"]|"")*)"$/.exec(field)?.[1];
  return content?.replaceAll('""', '"').trim() ?? field;
}

/** Returns the verse of `line`, or the description of its fault. */
function parseLine(line: string): VerseLine | string {
  if (UNDECODABLE_CHARACTERS.some((character) => line.includes(character))) {
    return 'not valid UTF-8 (save the file with the UTF-8 encoding)';
  }
  if (line.length > MAX_TEXT_LENGTH) {
    return `longer than ${MAX_TEXT_LENGTH} characters`;
  }
  const [, surah, number, rest] = VERSE_LINE.exec(line) ?? [];
  if (rest === undefined) {
    return `expected surah|verse|text, received "${line.slice(0, 60)}" (start a comment with #)`;
  }
  const verseId = getVerseId({ surah: Number(surah), number: Number(number) });
  const [field = '', ...extraFields] = rest.split('|');
  if (extraFields.some((extraField) => extraField.trim() !== '')) {
    return `verse ${verseId} has more than 3 fields (remove the | from its text)`;
  }
  const text = unquoteField(field.trim()).replace(/\s+/g, ' ').normalize();
  if (text === '') return `verse ${verseId} has no text`;
  return { verseId, text: applyFrenchTypography(text) };
}

function listFirst(items: string[], separator: string): string {
  const hiddenCount = items.length - MAX_LISTED_PROBLEM_COUNT;
  return [
    ...items.slice(0, MAX_LISTED_PROBLEM_COUNT),
    ...(hiddenCount > 0 ? [`and ${hiddenCount} more`] : []),
  ].join(separator);
}

/** Parses `surah|verse|text` lines. Throws unless each of the 6,236 verses appears exactly once. */
export function parseTranslation(content: string): Translation {
  const expectedIds = new Set(listAllVerses().map(getVerseId));
  const translation = new Map<string, string>();
  const lineNumbersById = new Map<string, number>();
  const problems: string[] = [];

  function addLine(line: string, lineNumber: number): string | undefined {
    const verse = parseLine(line);
    if (typeof verse === 'string') return verse;
    const { verseId, text } = verse;
    if (!expectedIds.has(verseId)) return `verse ${verseId} does not exist`;
    if (translation.has(verseId)) {
      return `verse ${verseId} is already on line ${lineNumbersById.get(verseId)}`;
    }
    translation.set(verseId, text);
    lineNumbersById.set(verseId, lineNumber);
    return undefined;
  }

  for (const [index, rawLine] of content.split(/\r\n|\r|\n/).entries()) {
    const line = rawLine.trim();
    if (BLANK_OR_COMMENT_LINE.test(line) || HEADER_LINE.test(line)) continue;
    const problem = addLine(line, index + 1);
    if (problem) problems.push(`Line ${index + 1}: ${problem}`);
  }

  const missingIds = [...expectedIds].filter((id) => !translation.has(id));
  if (problems.length === 0 && missingIds.length > 0) {
    problems.push(`Missing verses: ${listFirst(missingIds, ', ')}`);
  }
  if (problems.length > 0) {
    throw new Error(`${listFirst(problems, '\n')}\nNothing was imported.`);
  }
  return translation;
}
