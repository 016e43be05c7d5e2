import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookmarkButton } from '../../components/BookmarkButton';
import { PlayButton } from '../../components/player/PlayButton';
import { IconButton, NumberStar } from '../../components/ui';
import { formatVerseId } from '../../domain/quran/verseId';
import { useTrackStatus } from '../../hooks/usePlayer';
import { useShareText } from '../../hooks/useShareText';
import { t } from '../../i18n';
import type { Surah, Verse } from '../../services/queries/quranQueries';
import { colors, radii, spacing } from '../../theme';
import { VerseText } from './VerseText';
import { createVerseTrack } from '../../services/tracks/verseTracks';

interface VerseRowProps {
  surah: Surah;
  verse: Verse;
  onPlay: (verseNumber: number) => void;
}

export const VerseRow = memo(function VerseRow({
  surah,
  verse,
  onPlay,
}: VerseRowProps): ReactElement {
  const shareText = useShareText();
  const { number, textAr, textFr } = verse;
  const id = formatVerseId({ surah: surah.number, verse: number });
  const { isCurrent } = useTrackStatus({ kind: 'verse', id });
  const track = createVerseTrack(surah, verse);
  const title = t('quran.verse', { number });

  function shareVerse(): void {
    const reference = t('quran.reference', { id, name: surah.transliteration });
    shareText({
      title: reference,
      message: [textAr, textFr, reference].join('\n\n'),
    });
  }

  return (
    <View testID={`verse-${number}`} aria-current={isCurrent}>
      <View
        collapsable={false}
        style={[styles.verse, isCurrent && styles.current]}
      >
        <View style={styles.actions}>
          <View accessible role="heading" aria-label={title}>
            <NumberStar number={number} />
          </View>
          <View style={styles.spacer} />
          {track && (
            <PlayButton
              track={track}
              variant="plain"
              onPlay={() => onPlay(number)}
            />
          )}
          <BookmarkButton targetType="verse" targetId={id} title={title} />
          <IconButton
            icon="share-variant-outline"
            variant="plain"
            iconSize={20}
            label={t('quran.shareVerse', { number })}
            onPress={shareVerse}
          />
        </View>
        <VerseText textAr={textAr} textFr={textFr} />
      </View>
      <View style={[styles.divider, isCurrent && styles.hidden]} />
    </View>
  );
});

const styles = StyleSheet.create({
  verse: {
    paddingHorizontal: 14,
    marginVertical: spacing.xs,
    paddingTop: 6,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
  },
  current: { backgroundColor: colors.primaryTintStrong },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  spacer: { flex: 1 },
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.border,
  },
  hidden: { opacity: 0 },
});
