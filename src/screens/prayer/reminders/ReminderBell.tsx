import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../components/ui';
import type { PrayerName } from '../../../domain/prayer/prayer';
import { usePrayerSettings } from '../../../hooks/usePrayerTimes';
import { t } from '../../../i18n';
import { formatReminderSetting } from './formatReminder';
import { MODE_ICONS } from './modeIcons';
import { ReminderSheet } from './ReminderSheet';

export function ReminderBell({ prayer }: { prayer: PrayerName }): ReactElement {
  const setting = usePrayerSettings(({ reminders }) => reminders[prayer]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        variant="plain"
        icon={MODE_ICONS[setting.mode]}
        color={setting.mode === 'none' ? 'borderStrong' : 'primary'}
        label={t('reminders.bellLabel', {
          title: t(`reminders.sheetTitles.${prayer}`),
          summary: formatReminderSetting(setting),
        })}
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
