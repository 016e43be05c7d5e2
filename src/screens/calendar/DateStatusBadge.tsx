import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/ui';
import { t } from '../../i18n';

export function DateStatusBadge({
  isConfirmed,
}: {
  isConfirmed: boolean;
}): ReactElement {
  // The view keeps the badge centred in a row.
  return (
    <View>
      {isConfirmed ? (
        <Badge tone="green" label={t('calendar.status.confirmed')} />
      ) : (
        <Badge label={t('calendar.status.forecast')} />
      )}
    </View>
  );
}
