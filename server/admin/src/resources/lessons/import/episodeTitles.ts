const MAX_TITLE_LENGTH = 120;

const collator = new Intl.Collator('fr', {
  numeric: true,
  sensitivity: 'base',
});

const EXTENSION = /\.[a-z0-9]{2,4}$/i;
/** What phones and WhatsApp call a recording, which says nothing of its subject. */
const AUTOMATIC_NAME =
  /^(?:(?:AUD|PTT|VID|IMG|PXL|REC|MOV)[-_ ]?\d{3}|WhatsApp |(?:Nouvel enregistrement|Enregistrement|Voix)[\s\d]*$|[\d\s_.-]+$)/i;
const NUMBER_PREFIX =
  /^(?:(?:[ée]pisode|[ée]p|cours|le[çc]on|partie)\.?\s*(?:n°\s*)?)?\p{Nd}+(?:\s*[-–—.):]+\s*|\s+|$)/iu;
/** Unlike the "40" of "40 hadiths", it cannot be a part of the title. */
const OBVIOUS_NUMBER_PREFIX = /^(?:0|\D|\d+\s*[-–—.):])/;
/** Three words or more joined by hyphens, unlike the name "al-Fatiha". */
const SLUG = /^[^\s-]+(?:-[^\s-]+){2,}$/;

function toStem(fileName: string): string {
  return fileName
    .normalize('NFC')
    .replace(EXTENSION, '')
    .replaceAll('_', ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

function toTitle(stem: string, areAllNumbered: boolean): string {
  if (AUTOMATIC_NAME.test(stem)) return '';
  const hasNumber = areAllNumbered || OBVIOUS_NUMBER_PREFIX.test(stem);
  const text = hasNumber ? stem.replace(NUMBER_PREFIX, '') : stem;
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
    .sort((first, second) => collator.compare(first.stem, second.stem));
  const numbers = new Set(
    stems.map(({ stem }) => NUMBER_PREFIX.exec(stem)?.[0]),
  );
  const areAllNumbered = numbers.size > 1 && !numbers.has(undefined);
  return stems.map(({ file, stem }, index) => ({
    file,
    title: toTitle(stem, areAllNumbered) || `Épisode ${firstNumber + index}`,
  }));
}
