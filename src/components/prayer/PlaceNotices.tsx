import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { getDefaultMethod } from '../../domain/prayer/calculationMethod';
import { findDistantSettingsPlace } from '../../domain/prayer/prayerSettings';
import { usePrayerSettings } from '../../hooks/usePrayerTimes';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { prefixWithDe } from '../../i18n/formatPrayer';
import { acceptLocalDefaults } from '../../store/prayerSettingsStore';
import { Notice } from '../ui';

/** Says when the times may not be those that the user expects: a stale position, or another place's method. */
export function PlaceNotices(): ReactElement | null {
  const navigation = useNavigation();
  const place = usePrayerSettings((settings) => settings.place);
  const isGps = usePrayerSettings(
    (settings) => settings.locationSource === 'gps',
  );
  const distantPlace = usePrayerSettings(findDistantSettingsPlace);
  const { location, prayerSettingsStore } = useServices();
  const failure = useStore(location.store, (state) => state.failure);
  if (!place) return null;
  return (
    <>
      {isGps && failure && (
        <Notice
          tone="warning"
          icon="crosshairs-question"
          message={t(`prayer.place.gpsFailures.${failure}`, {
            ofPlace: prefixWithDe(place.placeName),
          })}
          action={{
            label: t('prayer.place.change'),
            onPress: () => navigation.navigate('PrayerLocation'),
          }}
        />
      )}
      {distantPlace && (
        <Notice
          icon="map-marker-distance"
          message={t('prayer.place.distantSettings', {
            ofPlace: prefixWithDe(distantPlace.placeName),
            method: t(
              `prayer.methods.${getDefaultMethod(place.countryCode)}.name`,
            ),
          })}
          action={{
            label: t('common.understood'),
            onPress: () => acceptLocalDefaults(prayerSettingsStore),
          }}
        />
      )}
    </>
  );
}
