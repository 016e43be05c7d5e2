import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ListRow, useAnnouncement } from '../../../components/ui';
import type { PrayerName } from '../../../domain/prayer/prayer';
import type { PlannedReminder } from '../../../domain/reminders/planReminders';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import { TEST_DELAY_SEC } from '../../../services/reminders/createReminderService';

interface TestReminderRowProps {
  prayer: PrayerName;
  mode: PlannedReminder['mode'];
}

const STATUS_KEYS = {
  success: 'reminders.test.scheduled',
  error: 'reminders.test.failed',
} as const;

export function TestReminderRow({
  prayer,
  mode,
}: TestReminderRowProps): ReactElement {
  const { reminders, reportError } = useServices();
  const { status, mutate } = useMutation({
    mutationFn: () => reminders.scheduleTest(prayer, mode),
    onError: reportError,
  });
  const statusText =
    status === 'success' || status === 'error'
      ? t(STATUS_KEYS[status])
      : undefined;
  useAnnouncement(statusText);
  return (
    <ListRow
      icon="play-circle-outline"
      title={t('reminders.test.action', { seconds: TEST_DELAY_SEC })}
      subtitle={statusText}
      accessory={null}
      onPress={() => mutate()}
    />
  );
}
