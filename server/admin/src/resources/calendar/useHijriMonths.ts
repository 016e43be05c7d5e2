import { getLocalTimeZone, today } from '@internationalized/date';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, readData, type Schemas } from '../../api/client';

export type HijriMonth = Schemas['StaffHijriMonth'];

export const HIJRI_MONTHS_KEY = 'hijriMonths';

export function getToday(): string {
  return today(getLocalTimeZone()).toString();
}

/** The next, current and previous months, as of the browser's date. */
export function useHijriMonths(): UseQueryResult<HijriMonth[]> {
  return useQuery({
    queryKey: [HIJRI_MONTHS_KEY],
    queryFn: () =>
      readData(
        api.GET('/staff/hijri-months', {
          params: { query: { date: getToday() } },
        }),
      ),
    select: ({ items }) => items,
  });
}
