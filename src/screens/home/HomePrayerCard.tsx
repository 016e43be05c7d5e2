import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PrayerCard } from '../../components/prayer/PrayerCard';
import { AppText, Touchable } from '../../components/ui';
import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import { PRAYER_NAMES } from '../../domain/prayer/prayer';
import { usePrayerStatus } from '../../hooks/usePrayerTimes';
import { t } from '../../i18n';
import { formatPrayerTime } from '../../i18n/formatPrayer';
import { colors, radii, spacing } from '../../theme';

const FIVE_PRAYERS = PRAYER_NAMES.filter((prayer) => prayer !== 'sunrise');

export function HomePrayerCard({
  parameters,
}: {
  parameters: PrayerParameters;
}): ReactElement {
  const navigation = useNavigation();
  const status = usePrayerStatus(parameters);
  const { times } = status.today;
  return (
    <Touchable
      accessibilityHint={t('prayer.card.openTimes')}
      onPress={() => navigation.navigate('PrayerTimes')}
    >
      <PrayerCard parameters={parameters} status={status}>
        <View style={styles.times}>
          {FIVE_PRAYERS.map((prayer) => {
            const isNext =
              prayer === status.nextPrayer.prayer &&
              status.nextPrayerRelativeDay === 'today';
            return (
              <View
                key={prayer}
                style={[styles.time, isNext && styles.nextTime]}
              >
                <AppText
                  variant="caption"
                  color={isNext ? 'primary' : 'onDarkSecondary'}
                  maxFontSizeMultiplier={1.1}
                >
                  {t(`prayer.names.${prayer}`)}
                </AppText>
                <AppText
                  weight="semiBold"
                  color={isNext ? 'primary' : 'onDark'}
                  maxFontSizeMultiplier={1.1}
                >
                  {formatPrayerTime(times[prayer], parameters.timeZone)}
                </AppText>
              </View>
            );
          })}
        </View>
        {FIVE_PRAYERS.some((prayer) => times[prayer]?.isEstimated) && (
          <AppText
            variant="caption"
            color="onDarkSecondary"
            align="center"
            style={styles.note}
          >
            {t('prayer.card.estimateNote')}
          </AppText>
        )}
      </PrayerCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
  },
  time: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  nextTime: { backgroundColor: colors.surface },
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
