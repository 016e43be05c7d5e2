import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import {
  IconButton,
  ListGroup,
  Notice,
  Sheet,
  SwitchRow,
} from '../../components/ui';
import { useInvocationState } from '../../hooks/useInvocations';
import { useNotificationPermissions } from '../../hooks/useNotificationPermissions';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { REMINDER_DELAY_MINUTES } from '../../services/reminders/createInvocationReminders';

/** Opens the switch of the morning and evening reminders, with what they still need. */
export function ReminderButton(): ReactElement {
  const navigation = useNavigation();
  const { invocationStore, prayerSettingsStore } = useServices();
  const { requestPermission } = useNotificationPermissions();
  const isEnabled = useInvocationState((state) => state.areRemindersEnabled);
  const hasPlace = useStore(prayerSettingsStore, ({ place }) => place !== null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function setEnabled(areRemindersEnabled: boolean): void {
    invocationStore.setState({ areRemindersEnabled });
    if (areRemindersEnabled) void requestPermission();
  }

  function openLocationPicker(): void {
    setIsSheetVisible(false);
    navigation.navigate('PrayerLocation');
  }

  return (
    <>
      <IconButton
        icon={isEnabled ? 'bell-ring' : 'bell-outline'}
        color={isEnabled ? 'primary' : undefined}
        label={t('invocations.reminders.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('invocations.reminders.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListGroup>
          <SwitchRow
            title={t('invocations.reminders.switch')}
            subtitle={t('invocations.reminders.hint', {
              minutes: REMINDER_DELAY_MINUTES,
            })}
            isOn={isEnabled}
            onChange={setEnabled}
          />
        </ListGroup>
        {isEnabled && <NotificationPermissionNotice />}
        {isEnabled && !hasPlace && (
          <Notice
            tone="warning"
            icon="map-marker-outline"
            message={t('invocations.reminders.noPlace')}
            action={{
              label: t('invocations.reminders.choosePlace'),
              onPress: openLocationPicker,
            }}
          />
        )}
      </Sheet>
    </>
  );
}
