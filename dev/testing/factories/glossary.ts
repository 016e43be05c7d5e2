import type { GlossaryTerm } from '../../../src/domain/glossary/glossaryIndex';

export function createGlossaryTerm(term: string): GlossaryTerm {
  return {
    id: term,
    term,
    termAr: 'كَلِمَة',
    meaningFr: 'Sens',
    alternateSpellings: '',
    definition: 'Définition.',
  };
}
