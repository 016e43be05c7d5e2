import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { SearchableContent } from '../../domain/search/searchEverything';
import { useDivineNames } from '../../hooks/useDivineNames';
import { useGlossary } from '../../hooks/useGlossary';
import { useGuide } from '../../hooks/useGuide';
import { useOccasions } from '../../hooks/useInvocations';
import { useLessonIndex, useSeriesList } from '../../hooks/useLessons';
import { useDownloadedSurahs, useSurahs } from '../../hooks/useQuran';
import { useServices } from '../../hooks/useServices';
import { createLatestAnswersQuery } from '../../services/queries/questionQueries';

/** What the phone stores. A collection that has not loaded is empty. */
export function useSearchableContent(): SearchableContent {
  const surahs = useSurahs().data;
  const surahTexts = useDownloadedSurahs();
  const occasions = useOccasions().data;
  const guideItems = useGuide().data;
  const series = useSeriesList().data;
  const lessonIndex = useLessonIndex();
  const divineNames = useDivineNames().data;
  const terms = useGlossary().data;
  const answers = useQuery(createLatestAnswersQuery(useServices().api)).data;
  return useMemo(
    () => ({
      surahs: surahs ?? [],
      surahTexts: surahTexts ?? [],
      occasions: occasions ?? [],
      guideItems: guideItems ?? [],
      series: series ?? [],
      episodes: [...lessonIndex.values()],
      divineNames: divineNames ?? [],
      terms: terms ?? [],
      answers: answers ?? [],
    }),
    [
      answers,
      divineNames,
      guideItems,
      lessonIndex,
      occasions,
      series,
      surahs,
      surahTexts,
      terms,
    ],
  );
}
