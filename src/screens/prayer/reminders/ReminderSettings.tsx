import { useState, type ReactElement } from 'react';
import { ListGroup, ListRow, SectionHeader } from '../../../components/ui';
import { PRAYER_NAMES, type PrayerName } from '../../../domain/prayer/prayer';
import { usePrayerSettings } from '../../../hooks/usePrayerTimes';
import { t } from '../../../i18n';
import { formatReminderSetting } from './formatReminder';
import { MODE_ICONS } from './modeIcons';
import { ReminderNotices } from './ReminderNotices';
import { ReminderSheet } from './ReminderSheet';

function ReminderRow({ prayer }: { prayer: PrayerName }): ReactElement {
  const setting = usePrayerSettings(({ reminders }) => reminders[prayer]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={MODE_ICONS[setting.mode]}
        tone={setting.mode === 'none' ? 'muted' : 'default'}
        title={t(`prayer.names.${prayer}`)}
        subtitle={formatReminderSetting(setting)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ReminderSheet
        prayer={prayer}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function ReminderSettings(): ReactElement {
  return (
    <>
      <SectionHeader title={t('reminders.title')} />
      <ReminderNotices />
      <ListGroup>
        {PRAYER_NAMES.map((prayer) => (
          <ReminderRow key={prayer} prayer={prayer} />
        ))}
      </ListGroup>
    </>
  );
}
