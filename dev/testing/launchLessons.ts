import type { LessonSeriesDetail } from '../../src/services/queries/lessonsQueries';
import {
  createSeriesDownloads,
  createSeriesQueue,
} from '../../src/services/tracks/lessonTracks';
import { createErrorResponse } from '../memory/createFakeServer';
import { createTestPlayer } from './createTestPlayer';
import type { TestOptions, TestServices } from './createTestServices';
import { serveRequests } from './downloads';
import { createLessonHandlers } from './factories/lessons';
import { flushPromises } from './launchServices';

/** Makes the server publish exactly `allSeries`, with their files. The phone is not told. */
export function publishSeries(
  { server, adapters }: TestServices,
  ...allSeries: LessonSeriesDetail[]
): void {
  for (const route of Object.keys(server.handlers)) {
    if (route.startsWith('GET /lessons/')) {
      server.handlers[route] = createErrorResponse(404, 'not_found');
    }
  }
  Object.assign(server.handlers, createLessonHandlers(...allSeries));
  serveRequests(adapters.fileSystem, allSeries.flatMap(createSeriesDownloads));
}

/** A test player on a phone that has stored `allSeries`. */
export async function launchLessons(
  allSeries: LessonSeriesDetail[],
  options?: TestOptions,
) {
  const phone = await createTestPlayer(options);
  const { content, downloads } = phone.services;

  async function publish(...published: LessonSeriesDetail[]): Promise<void> {
    publishSeries(phone, ...published);
    await content.revalidate();
    await flushPromises();
  }

  await publish(...allSeries);
  return {
    ...phone,
    /** The phone then revalidates its content. */
    publish,
    playSeries: (series: LessonSeriesDetail, startIndex = 0) =>
      phone.playQueue(createSeriesQueue(series), { startIndex }),
    async downloadSeries(series: LessonSeriesDetail) {
      downloads.enqueue(createSeriesDownloads(series));
      await flushPromises();
    },
    getQueueIds: () =>
      phone.player.queueStore.getState().tracks.map(({ id }) => id),
    getDownloadedIds: () =>
      Object.values(downloads.store.getState().records).flatMap(
        ({ completed }) => completed?.request.id ?? [],
      ),
  };
}
