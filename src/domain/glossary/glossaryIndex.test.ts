import { getTermFields } from '../search/searchFields';
import { searchItems } from '../search/searchItems';
import { sortTerms } from './glossaryIndex';

const terms = [
  ['Wuḍūʾ', 'وُضُوء', 'Ablutions', 'woudou, oudou', 'La purification.'],
  ['Ghusl', 'غُسْل', 'Grandes ablutions', '', 'Le lavage du corps.'],
  ['ʿUmra', 'عُمْرَة', 'Petit pèlerinage', 'omra', 'La visite rituelle.'],
  ['Ḥadath', 'حَدَث', 'Impureté', '', 'Il se lève par les ablutions.'],
].map(
  ([
    term = '',
    termAr = '',
    meaningFr = '',
    alternateSpellings = '',
    definition = '',
  ]) => ({
    id: term,
    term,
    termAr,
    meaningFr,
    alternateSpellings,
    definition,
  }),
);

function findTerms(query: string) {
  return searchItems(terms, getTermFields, query).map(({ term }) => term);
}

it('indexes terms by their first letter without transliteration marks', () => {
  expect(sortTerms(terms).map(({ initial }) => initial)).toEqual([
    'G',
    'H',
    'U',
    'W',
  ]);
});

it.each([
  ['wudu', 'Wuḍūʾ'],
  ['  WUḌŪʾ ', 'Wuḍūʾ'],
  ["wudu'", 'Wuḍūʾ'],
  ['al-wudu', 'Wuḍūʾ'],
  ['woudou', 'Wuḍūʾ'],
  ['وضوء', 'Wuḍūʾ'],
  ['الوُضوء', 'Wuḍūʾ'],
  ['pelerinage', 'ʿUmra'],
  ['la omra', 'ʿUmra'],
])('finds "%s"', (query, expectedTerm) => {
  expect(findTerms(query)).toEqual([expectedTerm]);
});

it('ranks an exact name above a partial name and a definition', () => {
  expect(findTerms('ablutions')).toEqual(['Wuḍūʾ', 'Ghusl', 'Ḥadath']);
});

it('finds nothing for an unknown word', () => {
  expect(findTerms('xyz')).toEqual([]);
});
