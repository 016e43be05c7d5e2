import type { PushTopic } from '../domain/news/pushTopics';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

interface NotificationPreferences {
  mutedTopics: PushTopic[];
}

export type NotificationPreferencesStore =
  PersistedStore<NotificationPreferences>;

export function createNotificationPreferencesStore(
  context: StoreContext,
): NotificationPreferencesStore {
  return createPersistedStore<NotificationPreferences>(context, {
    name: 'notificationPreferences',
    version: 1,
    initialState: { mutedTopics: [] },
  });
}

export function isTopicEnabled(
  { mutedTopics }: NotificationPreferences,
  topic: PushTopic,
): boolean {
  return !mutedTopics.includes(topic);
}

export function setTopicEnabled(
  store: NotificationPreferencesStore,
  topic: PushTopic,
  isEnabled: boolean,
): void {
  const others = store.getState().mutedTopics.filter((item) => item !== topic);
  store.setState({ mutedTopics: isEnabled ? others : [...others, topic] });
}
