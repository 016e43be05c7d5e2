import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { BUNDLED_PROCEDURE_STEPS } from '../domain/content/procedureSteps.generated';
import {
  createProceduresQuery,
  createTravelQuery,
  type ProcedureStep,
  type TravelCountry,
} from '../services/queries/informationQueries';
import { useServices } from './useServices';

/** The server's steps or, until they have been received once, those that ship in the app. */
export function useProcedureSteps(): ProcedureStep[] {
  const { data } = useQuery(createProceduresQuery(useServices().api));
  return data ?? BUNDLED_PROCEDURE_STEPS;
}

export function useTravelCountries(): UseQueryResult<TravelCountry[]> {
  return useQuery(createTravelQuery(useServices().api));
}
