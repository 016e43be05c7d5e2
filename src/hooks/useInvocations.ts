import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createOccasionsQuery,
  type Occasion,
} from '../services/queries/invocationQueries';
import { useServices } from './useServices';

export function useOccasions(): UseQueryResult<Occasion[]> {
  return useQuery(createOccasionsQuery(useServices().api));
}
