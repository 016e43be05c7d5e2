import {
  listRecordRequests,
  type DownloadGroup,
  type DownloadRecords,
  type DownloadRequest,
} from './download';

export interface DownloadSection {
  group: DownloadGroup;
  requests: DownloadRequest[];
}

/** Groups by title, and their downloads by `order`, so that no row moves as the queue advances. */
export function groupDownloads(records: DownloadRecords): DownloadSection[] {
  const requests = Object.values(records)
    .flatMap((record) => listRecordRequests(record).slice(-1))
    .sort((first, second) => (first.order ?? 0) - (second.order ?? 0));
  const sections = new Map<string, DownloadSection>();
  for (const request of requests) {
    const { group } = request;
    const section = sections.get(group.id) ?? { group, requests: [] };
    section.requests.push(request);
    sections.set(group.id, section);
  }
  return [...sections.values()].sort((first, second) =>
    first.group.title.localeCompare(second.group.title, 'fr'),
  );
}
