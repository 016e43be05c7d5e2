import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PostalCountryCode } from '../domain/location/postalCode';
import { loadCityIndexes } from '../domain/location/searchCities';
import {
  searchPlaces,
  type PlaceSearchResult,
} from '../domain/location/searchPlaces';
import { useServices } from './useServices';

/** Searches the bundled tables: nothing that the user types leaves the phone. */
export function usePlaceSearch(
  input: string,
  countryCode: PostalCountryCode | null,
): UseQueryResult<PlaceSearchResult> {
  return useQuery({
    queryKey: ['placeSearch', countryCode, input],
    queryFn: () => searchPlaces(input, countryCode),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Loads a search's tables while the keyboard opens, so that the first letter does not wait for them. */
export function usePreloadPlaces(
  countryCode: PostalCountryCode | null,
): () => void {
  const { reportError } = useServices();
  return () => void loadCityIndexes(countryCode).catch(reportError);
}
