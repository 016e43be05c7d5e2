import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createQuizThemesQuery,
  type QuizTheme,
} from '../services/queries/quizQueries';
import { useServices } from './useServices';

export function useQuizThemes(): UseQueryResult<QuizTheme[]> {
  return useQuery(createQuizThemesQuery(useServices().api));
}
