import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createArabicQuery,
  type ArabicContent,
} from '../services/queries/arabicQueries';
import { useServices } from './useServices';

export function useArabicContent(): UseQueryResult<ArabicContent> {
  return useQuery(createArabicQuery(useServices().api));
}
