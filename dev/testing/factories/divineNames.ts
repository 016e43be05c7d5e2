import type { DivineName } from '../../../src/services/queries/divineNameQueries';

export function createDivineName(
  number: number,
  overrides: Partial<DivineName> = {},
): DivineName {
  return {
    id: `name-${number}`,
    number,
    textAr: 'الْمَلِكُ',
    transliteration: `Nom ${number}`,
    meaningFr: `Sens ${number}`,
    explanation: `Explication ${number}`,
    audioUrl: `/media/name-${number}.mp3`,
    ...overrides,
  };
}
