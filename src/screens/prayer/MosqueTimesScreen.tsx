import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import {
  AppText,
  Button,
  EmptyState,
  Screen,
  ScreenBody,
  ScreenHeader,
  screenStyles,
} from '../../components/ui';
import type { Place } from '../../domain/location/place';
import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import {
  usePrayerParameters,
  usePrayerSettings,
  useToday,
} from '../../hooks/usePrayerTimes';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import { formatPlaceName } from '../../i18n/formatPrayer';
import { saveMosqueTimes } from '../../store/prayerSettingsStore';
import { LocationPicker } from './LocationPicker';
import { MosqueFitResult } from './MosqueFitResult';
import { MosqueTimeFields } from './MosqueTimeFields';
import { useMosqueForm } from './useMosqueForm';

function MosqueTimesForm({
  place,
  parameters,
}: {
  place: Place;
  parameters: PrayerParameters;
}): ReactElement {
  const navigation = useNavigation();
  const { prayerSettingsStore } = useServices();
  const showToast = useToast();
  const today = useToday();
  const form = useMosqueForm(parameters, today);
  const [isSaved, setIsSaved] = useState(false);

  // After the render that lifts `LeaveConfirmation`.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function save(): void {
    const values = form.submit();
    if (!values) return;
    saveMosqueTimes(
      prayerSettingsStore,
      values.fittedParameters,
      values.fridayTime,
    );
    showToast(
      t(values.fittedParameters ? 'mosque.saved' : 'mosque.fridaySaved'),
    );
    setIsSaved(true);
  }

  return (
    <Screen
      footer={
        <Button
          label={t('mosque.save')}
          onPress={save}
          style={screenStyles.fill}
        />
      }
    >
      <ScreenHeader
        title={t('mosque.title')}
        subtitle={formatPlaceName(place)}
      />
      <ScreenBody>
        <AppText color="textSecondary">{t('mosque.intro')}</AppText>
        <MosqueTimeFields form={form} />
        {form.fittedParameters ? (
          <MosqueFitResult
            parameters={{ ...parameters, ...form.fittedParameters }}
            today={today}
          />
        ) : (
          <EmptyState
            isCompact
            icon="clock-edit-outline"
            title={t('mosque.empty.title')}
            message={t('mosque.empty.message')}
          />
        )}
      </ScreenBody>
      <LeaveConfirmation
        isEnabled={form.isDirty && !isSaved}
        title={t('mosque.leave.title')}
        message={t('mosque.leave.message')}
        confirmLabel={t('mosque.leave.confirm')}
        cancelLabel={t('mosque.leave.cancel')}
      />
    </Screen>
  );
}

export function MosqueTimesScreen(): ReactElement {
  const place = usePrayerSettings((settings) => settings.place);
  const parameters = usePrayerParameters();
  return place && parameters ? (
    <MosqueTimesForm place={place} parameters={parameters} />
  ) : (
    <Screen>
      <ScreenHeader title={t('mosque.title')} />
      <LocationPicker />
    </Screen>
  );
}
