/** What follows `wa` in the words whose first radical is w. Each pattern was checked against the whole text. */
// prettier-ignore
const STEMS_AFTER_RADICAL_WA = [
  'ʿad(?:a(?!s)|n|ū)', 'ʿatt', 'ʿīd', 'jad[anū]', 'jatt', 'jil', 'jabat', 'jīh', 'ḥīd',
  'lad(?:ā|[aui][lmnrwy]?|[ui]h.*|nahum)?$', 'liyy', 'līd', 'līja', 'lāyat', 'hab[an]', 'han[aū]',
  'siʿa', 'saṭ', 'saq$', 'ḍaʿ', 'qaʿ(?!ad)', 'qāh', 'qānā$', 'qārā$', 'qūd', 'qab$', 'rith', 'rath',
  'rad[aū]', 'rāʾ', 'raq', 'kīl', 'zīr', 'zar$', 'zanūh', 'bāl', 'bīl', 'dūd', 'ṭar', 'thāq',
  'ṣīl', 'ṣiyy',
];
const RADICAL_WA = new RegExp(`^wa(?:${STEMS_AFTER_RADICAL_WA.join('|')})`);
/** Nouns that start with bi or li, and these prepositions with a pronoun. */
const UNSEPARATED_BI_OR_LI =
  /^(?:bi(?:h[aiīā]?$|hi[mn]|k[ai]?$|kumu?$|n[aā]$|nāʾ|ya$|ḍāʿ|ṭān|yaʿu|sāṭ|dār(?:an|ā)$)|li(?:bās|sān|qāʾ|wādh|zām|badā$|ya$|ma$))/;
const SYLLABLE = '(?:[tdksg]h|[^aiuāīūٱ-])[aiuāīū]';

const CONJUNCTION = new RegExp(`^wa(?=ٱ|${SYLLABLE})`);
const PREPOSITION = new RegExp(`^[bl]i(?=ٱ|${SYLLABLE})`);
const VOCATIVE = /^yā(?!bis)(?=.)/;
/** Elsewhere, no rule tells these particles from a word's first syllable. */
const PARTICLE_BEFORE_ALIF =
  /^(?:fa(?=ٱ|ʾ[aiuāīū]|[bl]iٱ)|(?:ka|la|ta|ʾa[fw]a|ʾabi)(?=ٱ))/;

/** Writes `wa` and `yā` as words, and hyphenates `bi`, `li` and `fa`. It changes no sound. */
export function separateParticles(word: string): string {
  const separateWord = RADICAL_WA.test(word)
    ? undefined
    : (CONJUNCTION.exec(word) ?? VOCATIVE.exec(word))?.[0];
  if (separateWord) {
    return `${separateWord} ${separateParticles(word.slice(separateWord.length))}`;
  }
  const prefix = UNSEPARATED_BI_OR_LI.test(word)
    ? undefined
    : (PREPOSITION.exec(word) ?? PARTICLE_BEFORE_ALIF.exec(word))?.[0];
  if (!prefix) return word;
  const rest = word.slice(prefix.length);
  return `${prefix}-${/^[bl]iٱ/.test(rest) ? separateParticles(rest) : rest}`;
}
