import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ListRow } from '../ui';
import type { EventOccurrence } from '../../domain/calendar/eventOccurrences';
import type { IsoDate } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import { formatDay, formatHijriMonth } from '../../i18n/formatDay';
import { colors, radii, spacing } from '../../theme';
import { formatTiming } from './formatOccurrence';

interface OccurrenceRowProps {
  occurrence: EventOccurrence;
  today: IsoDate;
}

export function OccurrenceRow({
  occurrence,
  today,
}: OccurrenceRowProps): ReactElement {
  const navigation = useNavigation();
  const { event, hijriYear, hijriDay, startDate } = occurrence;
  const { isStartConfirmed } = occurrence;
  const color = isStartConfirmed ? 'onDark' : 'goldText';
  const details = [
    `${hijriDay} ${formatHijriMonth(event.hijriMonth)}`,
    formatTiming(occurrence, today),
    ...(isStartConfirmed ? [t('calendar.status.confirmed')] : []),
  ];
  return (
    <ListRow
      leading={
        <View style={[styles.date, isStartConfirmed && styles.confirmedDate]}>
          <AppText
            variant="reading"
            weight="semiBold"
            color={color}
            maxFontSizeMultiplier={1.4}
            style={styles.day}
          >
            {formatDay(startDate, 'd')}
          </AppText>
          <AppText variant="caption" color={color} maxFontSizeMultiplier={1.4}>
            {formatDay(startDate, 'MMM')}
          </AppText>
        </View>
      }
      title={event.title}
      subtitle={details.join(' · ')}
      onPress={() =>
        navigation.navigate('CalendarEvent', { id: event.id, hijriYear })
      }
    />
  );
}

const styles = StyleSheet.create({
  date: {
    minWidth: 48,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.goldTint,
  },
  confirmedDate: { backgroundColor: colors.primary },
  day: { marginBottom: -2 },
});
