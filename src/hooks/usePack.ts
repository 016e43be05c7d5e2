import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { DownloadRequest } from '../domain/downloads/download';
import type { PackId } from '../domain/packs/packId';
import {
  createPackQuery,
  toDownloadRequest,
} from '../services/queries/packQueries';
import type { QueryState } from './QueryState';
import { useDownloadsStore } from './useDownloads';
import { useServices } from './useServices';

/** The pack as the server offers it or, without an answer, as it was last requested. */
export function usePack(
  id: PackId,
  title: string,
): QueryState<DownloadRequest> {
  const { data, error, dataUpdatedAt, refetch } = useQuery(
    createPackQuery(useServices().api, id),
  );
  const storedRequest = useDownloadsStore(
    ({ records }) => (records[id]?.pending ?? records[id]?.completed)?.request,
  );
  const request = useMemo(
    () => data && toDownloadRequest(data, title),
    [data, title],
  );
  return { data: request ?? storedRequest, error, dataUpdatedAt, refetch };
}
