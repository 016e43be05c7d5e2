import { getVerseCount } from '../../src/domain/quran/divisions';
import { createQuranHandlers, createSurah } from './factories/quran';
import { renderApp } from './renderApp';

/** Surah 1 fills page 1, surah 2 starts page 2, and the last three surahs share page 604. */
const surahs = Array.from({ length: 114 }, (_, index) =>
  createSurah(index + 1, {}, getVerseCount(index + 1)),
);

/** Renders the app against a server whose surahs have their real number of verses. */
export function renderReader(
  options: Parameters<typeof renderApp>[0] = {},
): ReturnType<typeof renderApp> {
  return renderApp({
    ...options,
    handlers: { ...createQuranHandlers(surahs), ...options.handlers },
  });
}
