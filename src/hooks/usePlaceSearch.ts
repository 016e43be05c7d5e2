import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PostalCountryCode } from '../domain/location/postalCode';
import {
  searchPlaces,
  type PlaceSearchResult,
} from '../domain/location/searchPlaces';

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
