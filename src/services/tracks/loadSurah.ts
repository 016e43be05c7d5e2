import { findDownloadedSurahUrl } from '../../domain/packs/packId';
import type { CoreServices } from '../createCoreServices';
import type { DownloadManager } from '../downloads/createDownloadManager';
import {
  createDownloadedSurahQuery,
  createRemoteSurahQuery,
  createSurahListQuery,
  type Surah,
} from '../queries/quranQueries';

/** A pack's file if it is current, else the server's text, else an outdated file. */
export async function loadSurah(
  { api, queryClient }: CoreServices,
  downloads: DownloadManager,
  number: number,
): Promise<Surah> {
  await downloads.ready;
  const summaries = await queryClient.ensureQueryData(
    createSurahListQuery(api),
  );
  const currentUrl = summaries[number - 1]?.textUrl;
  const { records } = downloads.store.getState();
  const url = findDownloadedSurahUrl(records, number, currentUrl);
  const readFile = () =>
    queryClient.fetchQuery(createDownloadedSurahQuery(downloads, url));
  if (url !== undefined && url === currentUrl) return readFile();
  try {
    return await queryClient.fetchQuery(createRemoteSurahQuery(api, number));
  } catch (error) {
    if (url === undefined) throw error;
    return readFile();
  }
}
