import {
  applyFrenchTypography,
  getVerseId,
  listAllVerses,
  type Translation,
} from './quranText.js';

const MAX_TEXT_LENGTH = 5000;
const MAX_LISTED_PROBLEM_COUNT = 10;
/** A spreadsheet saves the same columns with a semicolon, a comma or a tab, and may quote them. */
const VERSE_LINE =
  /^[|;,]*"?(\d+)(?:\.0)?"? *([|;,\t]) *"?(\d+)(?:\.0)?"? *\2(.*)$/s;
const QUOTED_LAST_FIELD = /^"((?:[^"]|"")*)"[\s|;,]*$/;
const HEADER_LINE = /^(sep=.$|[|;,]*"?(surah?|sourate)"? *[|;,\t])/i;
const BLANK_OR_COMMENT_LINE = /^([|;,]*"?#|[\s|;,"]*$)/;
/** The app would show these as they are. */
const MARKUP_OR_CONTROL = /<\/?[a-z][^>]*>|&#?\w+;|\p{Cc}/iu;
/** A decoder puts U+FFFD for invalid UTF-8, and UTF-16 text is full of U+0000. */
const UNDECODABLE_CHARACTERS = ['\ufffd', '\0'];

interface VerseLine {
  verseId: string;
  text: string;
}

/** Returns undefined when a fourth field follows the text. Inside quotes, a quote is doubled. */
function parseTextField(rest: string, separator: string): string | undefined {
  const quotedText = QUOTED_LAST_FIELD.exec(rest.trim())?.[1];
  if (quotedText !== undefined) return quotedText.replaceAll('""', '"');
  const [text, ...extraFields] = rest.split(separator);
  return extraFields.every((field) => field.trim() === '') ? text : undefined;
}

/** Returns the verse of `line`, or the description of its fault. */
function parseLine(line: string): VerseLine | string {
  if (UNDECODABLE_CHARACTERS.some((character) => line.includes(character))) {
    return 'not valid UTF-8 (save the file with the UTF-8 encoding)';
  }
  if (line.length > MAX_TEXT_LENGTH) {
    return `longer than ${MAX_TEXT_LENGTH} characters`;
  }
  const [, surah, separator = '|', number, rest] = VERSE_LINE.exec(line) ?? [];
  if (rest === undefined) {
    return `expected surah|verse|text, received "${line.slice(0, 60)}" (start a comment with #)`;
  }
  const verseId = getVerseId({ surah: Number(surah), number: Number(number) });
  const text = parseTextField(rest, separator)?.replace(/\s+/g, ' ').trim();
  if (text === undefined) {
    return `verse ${verseId} has more than 3 fields (quote a text that contains "${separator}")`;
  }
  if (!/\p{L}/u.test(text)) return `verse ${verseId} has no text`;
  const markup = MARKUP_OR_CONTROL.exec(text)?.[0];
  if (markup) {
    return `verse ${verseId} must be plain text, found ${JSON.stringify(markup)}`;
  }
  return { verseId, text: applyFrenchTypography(text.normalize()) };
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
