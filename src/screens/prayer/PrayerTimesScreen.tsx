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
  usePrayerParameters,
  usePrayerSettings,
  useToday,
} from '../../hooks/usePrayerTimes';
import { useShareText } from '../../hooks/useShareText';
import { t } from '../../i18n';
import { formatPlaceLabel } from '../../i18n/formatPrayer';
import type { ScreenProps } from '../../navigation/types';
import { createTimetableMessage } from './createTimetableMessage';
import { LocationPicker } from './LocationPicker';
import { TimetableView } from './TimetableView';
import { TodayView } from './TodayView';

const VIEWS = ['today', 'month'] as const;

export function PrayerTimesScreen({
  navigation,
}: ScreenProps<'PrayerTimes'>): ReactElement {
  const place = usePrayerSettings((settings) => settings.place);
  const parameters = usePrayerParameters();
  const today = useToday();
  const shareText = useShareText();
  const [view, setView] = useState<(typeof VIEWS)[number]>('today');

  if (!place || !parameters) {
    return (
      <Screen>
        <ScreenHeader title={t('prayer.title')} />
        <LocationPicker shouldLocateOnOpen />
      </Screen>
    );
  }

  const action =
    view === 'today' ? (
      <IconButton
        icon="tune-variant"
        label={t('prayer.settings.open')}
        onPress={() => navigation.navigate('PrayerSettings')}
      />
    ) : (
      <IconButton
        icon="share-variant-outline"
        label={t('prayer.timetable.share')}
        onPress={() =>
          shareText(createTimetableMessage(place, parameters, today))
        }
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
          onChange={setView}
        />
      </View>
      {view === 'today' ? (
        <TodayView parameters={parameters} />
      ) : (
        <TimetableView parameters={parameters} startDate={today} />
      )}
    </Screen>
  );
}
