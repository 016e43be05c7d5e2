import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createDivineNamesQuery,
  type DivineName,
} from '../services/queries/divineNameQueries';
import { useServices } from './useServices';

export function useDivineNames(): UseQueryResult<DivineName[]> {
  return useQuery(createDivineNamesQuery(useServices().api));
}
