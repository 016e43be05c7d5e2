import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  IconButton,
  Screen,
  ScreenHeader,
  screenStyles,
  SegmentedControl,
} from '../../components/ui';
import {
  getMonthPeriod,
  getRamadanPeriod,
} from '../../domain/prayer/timetablePeriod';
import {
  usePrayerParameters,
  usePrayerSettings,
  useToday,
} from '../../hooks/usePrayerTimes';
import { t } from '../../i18n';
import { formatPlaceLabel } from '../../i18n/formatPrayer';
import type { ScreenProps } from '../../navigation/types';
import { LocationPicker } from './LocationPicker';
import { PeriodSelector } from './PeriodSelector';
import { ShareTimetableButton } from './ShareTimetableButton';
import { TimetableView } from './TimetableView';
import { TodayView } from './TodayView';

const VIEWS = ['today', 'month', 'ramadan'] as const;

export function PrayerTimesScreen({
  navigation,
  route,
}: ScreenProps<'PrayerTimes'>): ReactElement {
  const place = usePrayerSettings((settings) => settings.place);
  const parameters = usePrayerParameters();
  const today = useToday();
  // A link can carry any text.
  const view = VIEWS.find((value) => value === route.params?.view) ?? 'today';
  const [periodIndex, setPeriodIndex] = useState(0);

  if (!place || !parameters) {
    return (
      <Screen>
        <ScreenHeader title={t('prayer.title')} />
        <LocationPicker shouldLocateOnOpen />
      </Screen>
    );
  }

  const period =
    view === 'ramadan'
      ? getRamadanPeriod(today, periodIndex, parameters)
      : getMonthPeriod(today, periodIndex);
  const action =
    view === 'today' ? (
      <IconButton
        icon="tune-variant"
        label={t('prayer.settings.open')}
        onPress={() => navigation.navigate('PrayerSettings')}
      />
    ) : (
      <ShareTimetableButton
        place={place}
        parameters={parameters}
        period={period}
      />
    );
  return (
    <Screen>
      <ScreenHeader
        title={t('prayer.title')}
        subtitle={formatPlaceLabel(place)}
        action={action}
      />
      <View style={screenStyles.toolbar}>
        <SegmentedControl
          label={t('prayer.views.label')}
          options={VIEWS.map((value) => ({
            value,
            label: t(`prayer.views.${value}`),
          }))}
          value={view}
          onChange={(value) => {
            navigation.setParams({ view: value });
            setPeriodIndex(0);
          }}
        />
        {view !== 'today' && (
          <PeriodSelector
            period={period}
            onMove={(step) => setPeriodIndex(periodIndex + step)}
          />
        )}
      </View>
      {view === 'today' ? (
        <TodayView parameters={parameters} />
      ) : (
        <TimetableView
          key={view}
          parameters={parameters}
          period={period}
          today={today}
        />
      )}
    </Screen>
  );
}
