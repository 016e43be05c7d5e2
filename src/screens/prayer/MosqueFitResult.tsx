import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Icon,
  ListGroup,
  PatternBackground,
  Star,
  useAnnouncement,
} from '../../components/ui';
import { RAMADAN_MONTH, toHijriDate } from '../../domain/hijri/hijriDate';
import {
  createPrayerCalculator,
  type PrayerParameters,
} from '../../domain/prayer/calculatePrayerTimes';
import { getMethodRules } from '../../domain/prayer/calculationMethod';
import { listCheckDates } from '../../domain/prayer/mosqueForm';
import type { IsoDate } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import { formatDay, formatHijriMonth } from '../../i18n/formatDay';
import {
  formatMinuteOffsets,
  formatPrayerTime,
  formatTwilightRule,
} from '../../i18n/formatPrayer';
import { colors, heroGradients, radii, spacing } from '../../theme';

const CHECKED_PRAYERS = ['fajr', 'maghrib', 'isha'] as const;

interface MosqueFitResultProps {
  parameters: PrayerParameters;
  today: IsoDate;
}

function formatFittedMethod(parameters: PrayerParameters): string {
  if (parameters.method !== 'custom')
    return t(`prayer.methods.${parameters.method}.name`);
  const { fajr, isha } = getMethodRules(parameters);
  return t('mosque.customRules', {
    fajr: formatTwilightRule(fajr),
    isha: formatTwilightRule(isha),
  });
}

function RecognizedMethod({
  parameters,
}: {
  parameters: PrayerParameters;
}): ReactElement {
  const method = formatFittedMethod(parameters);
  const corrections = formatMinuteOffsets(parameters.corrections ?? {});
  const details = [
    ...(parameters.asrSchool === 'hanafi'
      ? [t('prayer.asrSchools.hanafi.summary')]
      : []),
    ...(corrections ? [t('mosque.corrections', { corrections })] : []),
  ].join(' · ');
  useAnnouncement(`${t('mosque.recognized')}, ${method}`);
  return (
    <View style={styles.result}>
      <PatternBackground gradient={heroGradients.day} />
      <Star size={48} fill={colors.darkSurface} stroke={colors.gold}>
        <Icon name="check" color={colors.goldOnDark} />
      </Star>
      <View style={styles.fill}>
        <AppText variant="secondary" color="goldOnDark">
          {t('mosque.recognized')}
        </AppText>
        <AppText variant="heading" color="onDark">
          {method}
        </AppText>
        {details !== '' && (
          <AppText variant="caption" color="onDarkSecondary">
            {details}
          </AppText>
        )}
      </View>
    </View>
  );
}

function CheckDates({ parameters, today }: MosqueFitResultProps): ReactElement {
  const calculateTimes = createPrayerCalculator(parameters);

  function renderDate(date: IsoDate): ReactElement {
    const { month, day } = toHijriDate(date, parameters);
    const times = calculateTimes(date);
    const dateText = formatDay(date, 'do MMMM');
    const cells = CHECKED_PRAYERS.map((prayer) => ({
      name: t(`prayer.names.${prayer}`),
      text: formatPrayerTime(times[prayer], parameters.timeZone),
    }));
    const label = [
      dateText,
      ...cells.map(({ name, text }) => `${name} ${text}`),
    ].join(', ');
    return (
      <View
        key={date}
        accessible
        role="group"
        aria-label={label}
        style={styles.row}
      >
        <View style={styles.fill}>
          <AppText maxFontSizeMultiplier={1.2}>{dateText}</AppText>
          {month === RAMADAN_MONTH && (
            <AppText
              variant="caption"
              color="goldText"
              maxFontSizeMultiplier={1.2}
            >
              {day} {formatHijriMonth(month)}
            </AppText>
          )}
        </View>
        {cells.map(({ name, text }) => (
          <AppText
            key={name}
            weight="semiBold"
            maxFontSizeMultiplier={1.1}
            style={styles.time}
          >
            {text}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <ListGroup>
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.fill}>
          {t('mosque.checkDates')}
        </AppText>
        {CHECKED_PRAYERS.map((prayer) => (
          <AppText
            key={prayer}
            aria-hidden
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.1}
            style={styles.time}
          >
            {t(`prayer.names.${prayer}`)}
          </AppText>
        ))}
      </View>
      {listCheckDates(today, parameters).map(renderDate)}
    </ListGroup>
  );
}

export function MosqueFitResult({
  parameters,
  today,
}: MosqueFitResultProps): ReactElement {
  return (
    <>
      <RecognizedMethod parameters={parameters} />
      <CheckDates parameters={parameters} today={today} />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('mosque.checkHint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  time: { width: 58, textAlign: 'right' },
});
