import { applyNewsChange } from '../../domain/news/newsOrder';
import type { CoreServices } from '../createCoreServices';
import {
  createLatestNewsQuery,
  normalizeNewsItem,
} from '../queries/newsQueries';
import type { PushGateway } from './PushGateway';

/** Applies a news item as it arrives, and revalidates the rest after a random delay. */
export function followContentChanges(
  { api, content, reportError }: CoreServices,
  gateway: PushGateway,
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  gateway.onContentFrame((frame) => {
    if (frame.type === 'newsItem') {
      const item = frame.item && normalizeNewsItem(frame.item);
      content
        .update(
          createLatestNewsQuery(api),
          (items) => items && applyNewsChange(items, frame.id, item),
        )
        .catch(reportError);
      return;
    }
    // Every connected device gets this frame at the same moment.
    timer ??= setTimeout(() => {
      timer = undefined;
      void content.revalidate();
    }, Math.random() * frame.maxDelayMs);
  });
}
