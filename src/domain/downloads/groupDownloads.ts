import {
  sumFileSizes,
  type DownloadGroup,
  type DownloadRecords,
  type DownloadRequest,
} from './download';

export interface DownloadSection {
  group: DownloadGroup;
  /** The latest known version of each download, stored or not. */
  requests: DownloadRequest[];
  storedCount: number;
  storedBytes: number;
}

/** Groups by title, and their downloads by `order`, so that no row moves as the queue advances. */
export function groupDownloads(records: DownloadRecords): DownloadSection[] {
  const requestsByGroupId = new Map<string, DownloadRequest[]>();
  for (const { completed, pending, update } of Object.values(records)) {
    const request = pending?.request ?? update ?? completed?.request;
    if (!request) continue;
    const requests = requestsByGroupId.get(request.group.id) ?? [];
    requestsByGroupId.set(request.group.id, [...requests, request]);
  }
  return [...requestsByGroupId.values()]
    .map((requests) => {
      const stored = requests.flatMap(
        ({ id }) => records[id]?.completed?.request ?? [],
      );
      return {
        group: requests[0]!.group,
        requests: requests.sort(
          (first, second) => (first.order ?? 0) - (second.order ?? 0),
        ),
        storedCount: stored.length,
        storedBytes: sumFileSizes(stored.flatMap(({ files }) => files)),
      };
    })
    .sort((first, second) =>
      first.group.title.localeCompare(second.group.title, 'fr'),
    );
}
