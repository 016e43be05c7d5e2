import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayButton } from '../../components/player/PlayButton';
import { AppText, ArabicText, PatternBackground } from '../../components/ui';
import { t } from '../../i18n';
import type { Surah } from '../../services/queries/quranQueries';
import { heroGradients, radii, spacing } from '../../theme';
import type { Recitation } from './useRecitation';
import { VerseText } from './VerseText';
import { createVerseTrack } from '../../services/tracks/verseTracks';

interface SurahHeadingProps {
  surah: Surah;
  recitation: Recitation;
}

export function SurahHeading({
  surah,
  recitation: { recitedVerse, playFromVerse },
}: SurahHeadingProps): ReactElement {
  const verse = recitedVerse
    ? surah.verses[recitedVerse - 1]
    : surah.verses.find(({ audioUrl }) => audioUrl);
  const track = verse && createVerseTrack(surah, verse);
  return (
    <View style={styles.heading}>
      <View style={styles.card}>
        <PatternBackground gradient={heroGradients.day} />
        {track && (
          <PlayButton
            track={{ ...track, title: surah.transliteration }}
            variant="gold"
            size={48}
            onPlay={() => playFromVerse(verse.number)}
          />
        )}
        <View style={styles.texts}>
          <AppText variant="label" color="onDark">
            {t('quran.surahNumber', { number: surah.number })}
          </AppText>
          <AppText variant="secondary" color="onDarkSecondary">
            {t(`quran.revelation.${surah.revelationType}`)}
          </AppText>
        </View>
        <ArabicText size={30} color="goldOnDark" allowFontScaling={false}>
          {surah.nameAr}
        </ArabicText>
      </View>
      {surah.basmala && <VerseText textAr={surah.basmala} align="center" />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingBottom: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  texts: { flex: 1 },
});
