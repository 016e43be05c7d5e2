import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { LocationPicker } from './LocationPicker';

export function PrayerLocationScreen({
  navigation,
}: ScreenProps<'PrayerLocation'>): ReactElement {
  function closeScreen(): void {
    // A GPS fix can arrive after the user has left.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('prayer.location.title')} />
      <LocationPicker onDone={closeScreen} />
    </Screen>
  );
}
