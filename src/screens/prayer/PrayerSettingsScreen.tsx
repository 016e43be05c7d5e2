import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  ChoiceRow,
  ListGroup,
  ListRow,
  Screen,
  ScreenBody,
  ScreenHeader,
  SectionHeader,
} from '../../components/ui';
import { getPlaceSettings } from '../../domain/prayer/placeSettings';
import { usePrayerSettings } from '../../hooks/usePrayerTimes';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatPlaceLabel } from '../../i18n/formatPrayer';
import type { ScreenProps } from '../../navigation/types';
import { CorrectionSettings } from './CorrectionSettings';
import { MethodSettings } from './MethodSettings';
import { ReminderSettings } from './reminders/ReminderSettings';

const ASR_SCHOOLS = ['standard', 'hanafi'] as const;

export function PrayerSettingsScreen({
  navigation,
}: ScreenProps<'PrayerSettings'>): ReactElement {
  const { prayerSettingsStore } = useServices();
  const settings = usePrayerSettings((state) => state);
  const { place, locationSource, locationPermission } = settings;
  const placeSettings =
    place && getPlaceSettings(settings.placeSettings, place);
  const isGpsRevoked =
    locationSource === 'gps' && locationPermission !== 'granted';
  return (
    <Screen>
      <ScreenHeader
        title={t('prayer.settings.title')}
        subtitle={t('prayer.title')}
      />
      <ScreenBody>
        <ListGroup>
          <ListRow
            icon={
              locationSource === 'gps' ? 'crosshairs-gps' : 'map-marker-outline'
            }
            title={
              place ? formatPlaceLabel(place) : t('prayer.settings.noPlace')
            }
            subtitle={t(
              `prayer.settings.sources.${isGpsRevoked ? 'gpsDenied' : locationSource}`,
            )}
            onPress={() => navigation.navigate('PrayerLocation')}
          />
          {placeSettings && (
            <ListRow
              icon="mosque-outline"
              title={t('mosque.title')}
              subtitle={
                placeSettings.fridayTime
                  ? t('prayer.fridayAt', { time: placeSettings.fridayTime })
                  : t('mosque.open')
              }
              onPress={() => navigation.navigate('MosqueTimes')}
            />
          )}
        </ListGroup>
        {placeSettings && <MethodSettings settings={placeSettings} />}
        <SectionHeader title={t('prayer.settings.asr')} />
        <View role="radiogroup" aria-label={t('prayer.settings.asr')}>
          <ListGroup>
            {ASR_SCHOOLS.map((asrSchool) => (
              <ChoiceRow
                key={asrSchool}
                role="radio"
                title={t(`prayer.asrSchools.${asrSchool}.name`)}
                subtitle={t(`prayer.asrSchools.${asrSchool}.description`)}
                isChecked={asrSchool === settings.asrSchool}
                onPress={() => prayerSettingsStore.setState({ asrSchool })}
              />
            ))}
          </ListGroup>
        </View>
        <ReminderSettings />
        <CorrectionSettings />
      </ScreenBody>
    </Screen>
  );
}
