import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePermissions } from 'react-admin';
import { api, readData, type Schemas } from '../api/client';

export type WaitingWork = Schemas['WaitingWork'];

export const WAITING_WORK_KEY = ['dashboard', 'work'];

const REFRESH_INTERVAL_MS = 60_000;

/** It has no data for a scholar. */
export function useWaitingWork(): UseQueryResult<WaitingWork> {
  return useQuery({
    queryKey: WAITING_WORK_KEY,
    queryFn: () => readData(api.GET('/staff/dashboard/work')),
    enabled: usePermissions().permissions === 'editor',
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
