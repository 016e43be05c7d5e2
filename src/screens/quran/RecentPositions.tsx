import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, ListGroup, Touchable } from '../../components/ui';
import { getDeviceDate } from '../../domain/time/getDeviceDate';
import { countDaysBetween, type IsoDate } from '../../domain/time/isoDate';
import { useClockValue } from '../../hooks/useClockValue';
import { useQuranReader } from '../../hooks/useQuran';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/formatDay';
import type { SurahSummary } from '../../services/queries/quranQueries';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';

const MAX_ROW_COUNT = 3;
const DAYS_PER_WEEK = 7;

/** "hier", "vendredi" or "8 janv.". */
function formatReadDay(readAt: number, today: IsoDate): string {
  const date = getDeviceDate(new Date(readAt));
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) return t('quran.recent.today');
  if (dayCount === 1) return t('quran.recent.yesterday');
  return formatDay(date, dayCount < DAYS_PER_WEEK ? 'EEEE' : 'd MMM');
}

export function RecentPositions({
  surahs,
}: {
  surahs: SurahSummary[];
}): ReactElement | null {
  const navigation = useNavigation();
  const today = useClockValue(getDeviceDate);
  const positions = useQuranReader((state) => state.positions);
  if (positions.length === 0) return null;

  return (
    <ListGroup>
      {positions.slice(0, MAX_ROW_COUNT).map(({ surah, verse, readAt }) => {
        const summary = surahs[surah - 1];
        if (!summary) return null;
        const name = summary.transliteration;
        return (
          <Touchable
            key={surah}
            aria-label={t('quran.recent.label', { name, verse })}
            onPress={() =>
              navigation.navigate('Surah', {
                surah: String(surah),
                verse: String(verse),
              })
            }
            style={styles.row}
          >
            <Icon name="history" color={colors.primary} />
            <AppText variant="label" style={styles.title}>
              {`${name} `}
              <AppText variant="secondary" color="textSecondary">
                {t('quran.recent.verse', { verse })}
              </AppText>
            </AppText>
            {readAt !== null && (
              <AppText
                variant="secondary"
                color="textSecondary"
                maxFontSizeMultiplier={1.3}
              >
                {formatReadDay(readAt, today)}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
