import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../components/ui';
import { moveTrack, removeTrack } from '../../domain/player/queue';
import type { Track } from '../../domain/player/track';
import { useQueue } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';

/** An upcoming track, with the buttons that move and remove it. */
export function QueueEditRow({
  track,
  index,
}: {
  track: Track;
  index: number;
}): ReactElement {
  const { updateQueue } = useServices().player;
  const { tracks, currentIndex } = useQueue();
  const { title } = track;
  const moveTo = (targetIndex: number) =>
    updateQueue((queue) => moveTrack(queue, track, targetIndex));
  return (
    <View style={styles.row}>
      <IconButton
        icon="minus-circle-outline"
        variant="plain"
        color="error"
        label={t('player.queue.remove', { title })}
        onPress={() => updateQueue((queue) => removeTrack(queue, track))}
      />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          {track.collectionTitle}
        </AppText>
      </View>
      <IconButton
        icon="arrow-up"
        variant="plain"
        color="primary"
        label={t('player.queue.moveUp', { title })}
        isDisabled={index === currentIndex + 1}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        variant="plain"
        color="primary"
        label={t('player.queue.moveDown', { title })}
        isDisabled={index === tracks.length - 1}
        onPress={() => moveTo(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  texts: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
