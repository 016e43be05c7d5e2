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

/** With larger text, the place goes under the dates. */
const MAX_INLINE_FONT_SCALE = 1.3;

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const place = usePrayerSettings((settings) => settings.place);
  const calendar = useHijriCalendar();
  const { width, fontScale } = useWindowDimensions();
  const hijriDate = formatHijriDate(toHijriDate(today, calendar));
  const isTight =
    width < NARROW_SCREEN_WIDTH || hijriDate.length > MAX_TITLE_LENGTH;
  const isInline = !place || fontScale <= MAX_INLINE_FONT_SCALE;
  return (
    <View style={[styles.header, isInline && styles.inlineHeader]}>
      <Touchable
        accessibilityHint={t('home.openCalendar')}
        onPress={() => navigation.navigate('Calendar')}
        style={isInline && styles.dates}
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
        <View style={isInline ? styles.inlinePlace : styles.stackedPlace}>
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
  header: { gap: spacing.sm, paddingTop: spacing.xs },
  inlineHeader: { flexDirection: 'row', alignItems: 'center' },
  dates: { flex: 1 },
  inlinePlace: { maxWidth: '42%' },
  stackedPlace: { alignItems: 'flex-start' },
});
