import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card, IconButton, ListRow, Medallion } from '../../components/ui';
import { usePrayerSettings } from '../../hooks/usePrayerTimes';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

export function MosqueOffer(): ReactElement | null {
  const navigation = useNavigation();
  const { prayerSettingsStore } = useServices();
  const isDismissed = usePrayerSettings(
    (settings) => settings.isMosqueOfferDismissed,
  );
  if (isDismissed) return null;
  return (
    <Card tone="gold" isPadded={false}>
      <ListRow
        leading={<Medallion icon="mosque" size={52} />}
        title={t('mosque.offer.title')}
        subtitle={t('mosque.offer.message')}
        onPress={() => navigation.navigate('MosqueTimes')}
        action={
          <IconButton
            variant="plain"
            icon="close"
            label={t('mosque.offer.dismiss')}
            onPress={() =>
              prayerSettingsStore.setState({ isMosqueOfferDismissed: true })
            }
          />
        }
      />
    </Card>
  );
}
