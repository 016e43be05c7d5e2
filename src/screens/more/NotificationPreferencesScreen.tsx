import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { CATEGORY_ARTWORK } from '../../domain/news/categoryArtwork';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import {
  AppText,
  ListGroup,
  ListRow,
  Screen,
  ScreenBody,
  ScreenHeader,
  SectionHeader,
  SwitchRow,
  type IconName,
} from '../../components/ui';
import { NEWS_CATEGORIES } from '../../domain/news/newsCategories';
import type { PushTopic } from '../../domain/push/pushTopic';
import { useRecordSyncOnFocus } from '../../hooks/useRecordSyncOnFocus';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import {
  isTopicEnabled,
  setTopicEnabled,
} from '../../store/memberRecords/accessors';

interface TopicRowProps {
  topic: PushTopic;
  icon: IconName;
}

function TopicRow({ topic, icon }: TopicRowProps): ReactElement {
  const { memberRecords } = useServices();
  const isEnabled = useStore(memberRecords.store, () =>
    isTopicEnabled(memberRecords, topic),
  );
  return (
    <SwitchRow
      icon={icon}
      title={t(`notifications.topics.${topic}`)}
      isOn={isEnabled}
      onChange={(isOn) => setTopicEnabled(memberRecords, topic, isOn)}
    />
  );
}

export function NotificationPreferencesScreen({
  navigation,
}: ScreenProps<'NotificationPreferences'>): ReactElement {
  useRecordSyncOnFocus();
  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} />
      <ScreenBody>
        <NotificationPermissionNotice />
        <ListGroup>
          <ListRow
            icon="clock-outline"
            title={t('notifications.prayerReminders')}
            subtitle={t('notifications.prayerRemindersHint')}
            onPress={() => navigation.navigate('PrayerSettings')}
          />
        </ListGroup>
        <SectionHeader title={t('notifications.newsSection')} />
        <ListGroup>
          {NEWS_CATEGORIES.map((category) => (
            <TopicRow
              key={category}
              topic={category}
              icon={CATEGORY_ARTWORK[category].icon}
            />
          ))}
        </ListGroup>
        <SectionHeader title={t('notifications.otherSection')} />
        <ListGroup>
          <TopicRow topic="lessons" icon="headphones" />
          <TopicRow topic="questions" icon="message-question" />
        </ListGroup>
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('notifications.delayNote')}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}
