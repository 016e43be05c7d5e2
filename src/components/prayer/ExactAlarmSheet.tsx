import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { AppText, Button, Sheet } from '../ui';

/** Android has no prompt for exact alarms, only a page of its settings, which needs an introduction. */
export function ExactAlarmSheet(): ReactElement {
  const { adapters, reminders, reportError } = useServices();
  const isVisible = useStore(
    reminders.store,
    (state) => state.isExactAlarmPromptPending,
  );

  function close(): void {
    reminders.store.setState({ isExactAlarmPromptPending: false });
  }

  function openSettings(): void {
    close();
    adapters.notifications.openExactAlarmSettings().catch(reportError);
  }

  return (
    <Sheet
      title={t('reminders.exactAlarms.title')}
      isVisible={isVisible}
      onClose={close}
    >
      <AppText color="textSecondary" align="center">
        {t('reminders.exactAlarms.message')}
      </AppText>
      <Button
        icon="alarm"
        label={t('reminders.exactAlarms.allow')}
        onPress={openSettings}
      />
      <Button
        variant="text"
        label={t('reminders.exactAlarms.later')}
        onPress={close}
      />
    </Sheet>
  );
}
