import { INVISIBLE_MARKS } from '../../../../../src/sharedRules';

const MAX_TITLE_LENGTH = 120;

const collator = new Intl.Collator('fr', {
  numeric: true,
  sensitivity: 'base',
});

/** WhatsApp adds `.mpeg` after the extension of a forwarded file. */
const EXTENSION = /(?:\.(?:mp3|mp4|m4a))?\.[a-z0-9]{2,4}$/i;
/** What phones and messaging apps call a recording, which says nothing of its subject. */
const AUTOMATIC_NAMES = [
  /^(?:AUD|PTT|VID|IMG|PXL|REC|MOV)[- ]?\d{3}/i,
  /^WhatsApp /,
  /^(?:audio|vid[ée]o|signal|(?:nouvel )?enregistrement|(?:new )?recording|voix|voice)?[\d\s.()-]*(?:sd)?$/i,
];
const NUMBER_LABEL =
  /^(?:(?:[ée]pisode|[ée]p|cours|le[çc]on|partie|s[ée]ance|dars|الدرس)\.?\s*)?(?:n°\s*|#)?(?=\p{Nd})/iu;
const NUMBER_PREFIX = /^\p{Nd}+(?:\s*[-–—.):]+\s*|\s+|$)/u;
/** Unlike the "40" of "40 hadiths", it cannot be a part of the title. */
const OBVIOUS_NUMBER_PREFIX = /^(?:0|\P{Nd}|\p{Nd}+\s*[-–—.):])/u;
const YEAR_FIRST_DATE = /^\d{4}[-. ]\d\d[-. ]\d\d/;
const DAY_FIRST_DATE = /\b(\d\d)[-. ](\d\d)[-. ](\d{4})\b/;
/** Three words or more joined by hyphens, unlike the name "al-Fatiha". */
const SLUG = /^[^\s-]+(?:-[^\s-]+){2,}$/;

function toStem(fileName: string): string {
  return fileName
    .normalize('NFC')
    .replace(INVISIBLE_MARKS, '')
    .replace(EXTENSION, '')
    .replaceAll('_', ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Sorts "Cours 2" between "01" and "Leçon 3", and dates in their order. */
function toSortKey(stem: string): string {
  return stem.replace(NUMBER_LABEL, '').replace(DAY_FIRST_DATE, '$3-$2-$1');
}

/** The episode's number with its label and separator, such as "Cours 2 - ". A date is not one. */
function findNumberPrefix(stem: string): string | undefined {
  const label = NUMBER_LABEL.exec(stem)?.[0] ?? '';
  if (YEAR_FIRST_DATE.test(toSortKey(stem))) return undefined;
  const number = NUMBER_PREFIX.exec(stem.slice(label.length))?.[0];
  return number && label + number;
}

function toTitle(stem: string, areAllNumbered: boolean): string {
  if (AUTOMATIC_NAMES.some((pattern) => pattern.test(stem))) return '';
  const hasNumber = areAllNumbered || OBVIOUS_NUMBER_PREFIX.test(stem);
  const text = hasNumber ? stem.slice(findNumberPrefix(stem)?.length) : stem;
  const [firstLetter = '', ...otherLetters] = SLUG.test(text)
    ? text.replaceAll('-', ' ')
    : text;
  return [firstLetter.toUpperCase(), ...otherLetters]
    .slice(0, MAX_TITLE_LENGTH)
    .join('');
}

/** Sorts `files` as their numbers suggest, and titles them. `firstNumber` numbers a file whose name has no title. */
export function listTitledFiles<Item extends { name: string }>(
  files: Item[],
  firstNumber: number,
): { file: Item; title: string }[] {
  const stems = files
    .map((file) => ({ file, stem: toStem(file.name) }))
    .sort((first, second) =>
      collator.compare(toSortKey(first.stem), toSortKey(second.stem)),
    );
  const numbers = new Set(stems.map(({ stem }) => findNumberPrefix(stem)));
  const areAllNumbered = numbers.size > 1 && !numbers.has(undefined);
  return stems.map(({ file, stem }, index) => ({
    file,
    title: toTitle(stem, areAllNumbered) || `Épisode ${firstNumber + index}`,
  }));
}
