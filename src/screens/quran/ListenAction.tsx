import type { ReactElement } from 'react';
import type { Track } from '../../domain/player/track';
import { useIsPlayable, useTrackStatus } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import type { Surah, Verse } from '../../services/queries/quranQueries';
import { VerseAction } from './VerseAction';

interface ListenActionProps {
  surah: Surah;
  verse: Verse;
  track: Track;
  onPlay: () => void;
}

export function ListenAction({
  surah,
  verse,
  track,
  onPlay,
}: ListenActionProps): ReactElement {
  const { player, recitation } = useServices();
  const showToast = useToast();
  const { isPlaying, isLoading } = useTrackStatus(track);
  const isPlayable = useIsPlayable(track);
  if (isPlaying) {
    return (
      <VerseAction
        icon="pause"
        label={t('quran.actions.pause')}
        isLoading={isLoading}
        onPress={player.pause}
      />
    );
  }
  return isPlayable ? (
    <VerseAction
      icon="play"
      label={t('quran.actions.listen')}
      onPress={() => {
        recitation.playFromVerse(surah, verse.number);
        onPlay();
      }}
    />
  ) : (
    <VerseAction
      icon="cloud-off-outline"
      label={t('quran.actions.online')}
      onPress={() => showToast(t('player.problems.unavailable'))}
    />
  );
}
