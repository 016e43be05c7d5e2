import type {
  Invocation,
  Occasion,
} from '../../../src/services/queries/invocationQueries';

export function createInvocation(
  overrides: Partial<Invocation> = {},
): Invocation {
  return {
    id: 'invocation-1',
    occasion: 'Le matin',
    title: 'Glorifier Allah',
    textAr: 'سُبْحَانَ اللَّهِ',
    transliteration: 'Subḥāna llāh.',
    textFr: 'Gloire à Allah.',
    isQuranic: false,
    source: 'Muslim',
    note: null,
    repeatCount: 1,
    audioUrl: null,
    ...overrides,
  };
}

export function createOccasion(invocations = [createInvocation()]): Occasion {
  return {
    id: 'occasion-1',
    title: 'Le matin',
    group: 'daily',
    icon: 'weather-sunset-up',
    invocations,
  };
}
