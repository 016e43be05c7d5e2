import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  ArabicText,
  PatternBackground,
  ProgressBar,
  Touchable,
} from '../../components/ui';
import { usePreloadSurah, useQuranReader } from '../../hooks/useQuran';
import { t } from '../../i18n';
import type { SurahSummary } from '../../services/queries/quranQueries';
import { heroGradients, radii, spacing } from '../../theme';

/** Opens the verse that was last in view, or the first surah before any reading. */
export function ResumeCard({
  surahs,
}: {
  surahs: SurahSummary[];
}): ReactElement | null {
  const navigation = useNavigation();
  const preloadSurah = usePreloadSurah();
  const position = useQuranReader((state) => state.lastPosition);
  const surah = surahs[(position?.surah ?? 1) - 1];
  if (!surah) return null;

  const { verseCount } = surah;
  return (
    <Touchable
      style={styles.card}
      onPressIn={() => preloadSurah(surah)}
      onPress={() =>
        navigation.navigate('Surah', {
          surah: String(surah.number),
          verse: position?.verse.toString(),
        })
      }
    >
      <PatternBackground gradient={heroGradients.day} />
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="secondary" weight="medium" color="goldOnDark">
            {t(position ? 'quran.resume' : 'quran.start')}
          </AppText>
          <AppText variant="title" color="onDark">
            {surah.transliteration}
          </AppText>
          <AppText variant="secondary" color="onDarkSecondary">
            {position
              ? t('quran.verseOfCount', { number: position.verse, verseCount })
              : surah.nameFr}
          </AppText>
        </View>
        <ArabicText size={32} color="goldOnDark" allowFontScaling={false}>
          {surah.nameAr}
        </ArabicText>
      </View>
      {position && (
        <View aria-hidden>
          <ProgressBar
            label={t('quran.progress')}
            ratio={position.verse / verseCount}
            color="gold"
            trackColor="onDarkOverlay"
          />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
