import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createDivineNamesQuery,
  type DivineName,
} from '../services/queries/referenceQueries';
import { useServices } from './useServices';

export function useDivineNames(): UseQueryResult<DivineName[]> {
  return useQuery(createDivineNamesQuery(useServices().api));
}
