import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PostalCountryCode } from '../domain/location/postalCode';
import { loadCityIndexes } from '../domain/location/searchCities';
import {
  searchPlaces,
  type PlaceSearchResult,
} from '../domain/location/searchPlaces';
import { INDEXING_DELAY_MS } from './useSearchIndex';
import { useServices } from './useServices';

/** Searches the bundled tables: nothing that the user types leaves the phone. */
export function usePlaceSearch(
  input: string,
  countryCode: PostalCountryCode | null,
): UseQueryResult<PlaceSearchResult> {
  const { reportError } = useServices();
  useEffect(() => {
    const timer = setTimeout(
      () => void loadCityIndexes(countryCode).catch(reportError),
      INDEXING_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [countryCode, reportError]);

  return useQuery({
    queryKey: ['placeSearch', countryCode, input],
    queryFn: () => searchPlaces(input, countryCode),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}
