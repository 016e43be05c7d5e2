import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createProceduresQuery,
  createTravelQuery,
  type ProcedureStep,
  type TravelCountry,
} from '../services/queries/informationQueries';
import { useServices } from './useServices';

export function useProcedureSteps(): UseQueryResult<ProcedureStep[]> {
  return useQuery(createProceduresQuery(useServices().api));
}

export function useTravelCountries(): UseQueryResult<TravelCountry[]> {
  return useQuery(createTravelQuery(useServices().api));
}
