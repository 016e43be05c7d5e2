import type { PrayerName } from '../../domain/prayer/prayer';
import { useNotificationPermissions } from '../../hooks/useNotificationPermissions';
import { usePrayerSettings } from '../../hooks/usePrayerTimes';
import { useServices } from '../../hooks/useServices';
import { setReminderEnabled } from '../../store/prayerSettingsStore';

interface ReminderToggle {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Turning a reminder on also asks for the notification permission if it was never asked. */
export function useReminderToggle(prayer: PrayerName): ReminderToggle {
  const { prayerSettingsStore, reminders } = useServices();
  const { permissions, requestPermission } = useNotificationPermissions();
  return {
    isOn: usePrayerSettings(({ notify }) => notify[prayer]),
    onChange(isOn) {
      setReminderEnabled(prayerSettingsStore, prayer, isOn);
      if (isOn && permissions?.display === 'undetermined') {
        void requestPermission().then(() => reminders.reschedule());
      }
    },
  };
}
