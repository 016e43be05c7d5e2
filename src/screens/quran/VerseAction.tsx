import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '../../components/ui';
import type { Track } from '../../domain/player/track';
import { useIsPlayable, useTrackStatus } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import type { Surah, Verse } from '../../services/queries/quranQueries';
import { colors, spacing } from '../../theme';

interface VerseActionProps {
  icon: IconName;
  label: string;
  /** Makes the action a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function VerseAction({
  icon,
  label,
  isChecked,
  onPress,
}: VerseActionProps): ReactElement {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.action}
    >
      <Icon name={icon} color={isChecked ? colors.gold : colors.onDark} />
      <AppText
        variant="caption"
        weight="medium"
        color="onDark"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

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
  const { isPlaying } = useTrackStatus(track);
  const isPlayable = useIsPlayable(track);
  if (isPlaying) {
    return (
      <VerseAction
        icon="pause"
        label={t('quran.actions.pause')}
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

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
});
