import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/ui';
import type { EventOccurrence } from '../../domain/calendar/eventOccurrences';
import type { HijriDate } from '../../domain/hijri/hijriDate';
import { toLocalNoon, type IsoDate } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import { formatDayHeading, formatHijriDate } from '../../i18n/formatDay';
import { colors, radii } from '../../theme';

export const DAY_GAP = 3;

interface DayCellProps {
  date: IsoDate;
  hijriDate: HijriDate;
  /** The events that cover this day. */
  occurrences: EventOccurrence[];
  isNightOfDoubt: boolean;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** A tint marks each day of an event, a dot its first day, and a crescent the night of doubt. */
export function DayCell({
  date,
  hijriDate,
  occurrences,
  isNightOfDoubt,
  isToday,
  isSelected,
  onPress,
}: DayCellProps): ReactElement {
  const hasEventStart = occurrences.some(({ startDate }) => startDate === date);
  const label = [
    formatDayHeading(date),
    formatHijriDate(hijriDate),
    ...(isToday ? [t('calendar.timing.today')] : []),
    ...(isNightOfDoubt ? [t('calendar.nightOfDoubt.title')] : []),
    ...occurrences.map(({ event }) => event.title),
  ].join(', ');
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={DAY_GAP / 2}
      style={[
        styles.cell,
        occurrences.length > 0 && styles.eventDay,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        weight="semiBold"
        color={isSelected ? 'onDark' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {toLocalNoon(date).getDate()}
      </AppText>
      <AppText
        variant="caption"
        color={isSelected ? 'goldOnDark' : 'goldText'}
        maxFontSizeMultiplier={1.4}
        style={styles.hijriDay}
      >
        {hijriDate.day}
      </AppText>
      {hasEventStart && (
        <View style={[styles.dot, isSelected && styles.selectedDot]} />
      )}
      {isNightOfDoubt && (
        <View style={styles.crescent}>
          <Icon
            name="moon-waning-crescent"
            size={11}
            color={isSelected ? colors.goldOnDark : colors.goldText}
          />
        </View>
      )}
    </Touchable>
  );
}

export function EmptyDayCell(): ReactElement {
  return <View style={styles.cell} />;
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 2,
    paddingBottom: 8,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  eventDay: { backgroundColor: colors.primaryTint },
  today: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  hijriDay: { marginTop: -2, fontSize: 11 },
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 5,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  crescent: { position: 'absolute', top: 1, right: 0 },
  selectedDot: { backgroundColor: colors.goldOnDark },
});
