import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppLogo, AppText, Chip, Touchable } from '../../components/ui';
import { toHijriDate } from '../../domain/hijri/hijriDate';
import { useHijriCalendar } from '../../hooks/useHijriCalendar';
import { usePrayerSettings, useToday } from '../../hooks/usePrayerTimes';
import { t } from '../../i18n';
import { formatDayHeading, formatHijriDate } from '../../i18n/formatDay';
import { formatPlaceName } from '../../i18n/formatPrayer';
import { MIN_TOUCH_SIZE, NARROW_SCREEN_WIDTH, spacing } from '../../theme';

/** The longest date that fits beside the place at the title's size. */
const MAX_TITLE_LENGTH = 17;

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const place = usePrayerSettings((settings) => settings.place);
  const calendar = useHijriCalendar();
  const { width } = useWindowDimensions();
  const hijriDate = formatHijriDate(toHijriDate(today, calendar));
  const isTight =
    width < NARROW_SCREEN_WIDTH || hijriDate.length > MAX_TITLE_LENGTH;
  return (
    <View style={styles.header}>
      <Touchable
        accessibilityHint={t('home.openCalendar')}
        onPress={() => navigation.navigate('Calendar')}
        style={styles.dates}
      >
        <AppText
          variant={isTight ? 'heading' : 'title'}
          maxFontSizeMultiplier={1.5}
        >
          {hijriDate}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {formatDayHeading(today)}
        </AppText>
      </Touchable>
      {place ? (
        <View style={styles.place}>
          <Chip
            icon="map-marker-outline"
            label={formatPlaceName(place)}
            onPress={() => navigation.navigate('PrayerLocation')}
          />
        </View>
      ) : (
        <AppLogo size={MIN_TOUCH_SIZE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  dates: { flex: 1 },
  place: { maxWidth: '42%' },
});
