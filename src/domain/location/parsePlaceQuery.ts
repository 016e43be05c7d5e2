import { normalizePlaceName } from './tableFormat';

export interface PlaceQuery {
  /** The name, then whatever follows it: a district's number, a country, a postal code. */
  words: string[];
  /** A number of four or five digits, which is also the last of `words`. */
  postalCode: string | null;
}

const ORDINAL = /\b(\d{1,2}) ?(?:er|e|em|eme|ieme)\b/g;
const PADDED_DISTRICT = /\b(paris|lyon|marseille) 0/;
const ADDRESS_START =
  /^(?:\d.*|rue|av|avenue|bd|boulevard|place|allee|chemin|chaussee|route|impasse)$/;
const NOISE = /\b(?:arrondissement|arrdt|arr|cedex(?: \d{1,2})?)\b/g;

/** Reads "Paris 18e", "18ème Paris", "Marseille 13015" or "3 rue Myrha, 75018 Paris". */
export function parsePlaceQuery(input: string): PlaceQuery {
  const words = normalizePlaceName(input)
    .replace(/([a-z]{2})(\d)/g, '$1 $2')
    .replace(ORDINAL, '$1')
    .replace(PADDED_DISTRICT, '$1 ')
    .replace(NOISE, '')
    .split(' ')
    .filter(Boolean);
  const codeIndex = words.findIndex((word) => /^\d{4,5}$/.test(word));
  const postalCode = words[codeIndex];
  if (postalCode !== undefined) {
    const [before, after] = [
      words.slice(0, codeIndex),
      words.slice(codeIndex + 1),
    ];
    // Before a code stands either the town, or a street address.
    const isAddress = ADDRESS_START.test(before[0] ?? '') && after.length > 0;
    return {
      words: [...(isAddress ? [] : before), ...after, postalCode],
      postalCode,
    };
  }
  const [firstWord = '', ...otherWords] = words;
  return {
    words: /^\d+$/.test(firstWord) ? [...otherWords, firstWord] : words,
    postalCode: null,
  };
}
