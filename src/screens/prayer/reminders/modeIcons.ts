import type { IconName } from '../../../components/ui';
import type { ReminderMode } from '../../../domain/reminders/reminderSettings';

export const MODE_ICONS: Record<ReminderMode, IconName> = {
  none: 'bell-off-outline',
  discreet: 'vibrate',
  ring: 'bell-ring',
  alarm: 'alarm',
};
