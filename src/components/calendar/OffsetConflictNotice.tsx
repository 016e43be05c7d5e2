import type { ReactElement } from 'react';
import { findOffsetConflict } from '../../domain/hijri/announcedMonths';
import { useHijriCalendar } from '../../hooks/useHijriCalendar';
import { useToday } from '../../hooks/usePrayerTimes';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  formatDay,
  formatHijriMonth,
  WEEKDAY_PATTERN,
} from '../../i18n/formatDay';
import { Notice } from '../ui';

/** Tells a user whose own offset contradicts the announced month. */
export function OffsetConflictNotice(): ReactElement | null {
  const { prayerSettingsStore } = useServices();
  const conflict = findOffsetConflict(useToday(), useHijriCalendar());
  if (!conflict) return null;
  return (
    <Notice
      tone="warning"
      icon="moon-waning-crescent"
      message={t('calendar.offset.conflict', {
        month: formatHijriMonth(conflict.announcement.month),
        announcedDate: formatDay(
          conflict.announcement.startDate,
          WEEKDAY_PATTERN,
        ),
        ownDate: formatDay(conflict.ownStartDate, WEEKDAY_PATTERN),
      })}
      action={{
        label: t('calendar.offset.followAnnouncement'),
        onPress: () => prayerSettingsStore.setState({ hijriOffsetDays: null }),
      }}
    />
  );
}
