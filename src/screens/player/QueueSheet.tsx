import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TrackRow } from '../../components/player/TrackRow';
import {
  Button,
  ListGroupItem,
  screenStyles,
  Sheet,
  type SheetVisibilityProps,
} from '../../components/ui';
import { hasNextTrack } from '../../domain/player/queue';
import {
  getTrackKey,
  getVersePosition,
  type Track,
} from '../../domain/player/track';
import { useQueue } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { QueueEditRow } from './QueueEditRow';

const ROW_HEIGHT = 76;

interface QueueSheetProps extends SheetVisibilityProps {
  title: string;
  /** Whether the upcoming tracks can be reordered and removed. */
  isEditable: boolean;
}

/** None for an episode of another series, whose number would read as a rank in the queue. */
function getTrackNumber(
  track: Track,
  current: Track | undefined,
): number | undefined {
  if (track.kind === 'verse') return getVersePosition(track)?.verse;
  return track.seriesId === current?.seriesId
    ? track.ordinal?.number
    : undefined;
}

export function QueueSheet({
  isEditable,
  ...sheetProps
}: QueueSheetProps): ReactElement {
  const { player } = useServices();
  const queue = useQueue();
  const { tracks, currentIndex } = queue;
  const [isEditRequested, setIsEditRequested] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  const listHeight = Math.min(
    height * 0.6,
    (tracks.length + 0.5) * ROW_HEIGHT * fontScale,
  );
  const canEdit = isEditable && hasNextTrack(queue);
  const isEditing = isEditRequested && canEdit;
  const firstIndex = isEditing ? currentIndex + 1 : 0;

  function renderRow(track: Track, index: number): ReactElement {
    if (isEditing) return <QueueEditRow track={track} index={index} />;
    return (
      <TrackRow
        track={track}
        number={getTrackNumber(track, tracks[currentIndex])}
        captionLabel={track.collectionTitle}
        onPress={() => {
          player.playIndex(index);
          sheetProps.onClose();
        }}
      />
    );
  }

  return (
    <Sheet
      {...sheetProps}
      isScrollable={false}
      onHidden={() => setIsEditRequested(false)}
    >
      <View style={[styles.list, { height: listHeight }]}>
        <FlashList
          key={String(isEditing)}
          data={tracks.slice(firstIndex)}
          keyExtractor={getTrackKey}
          initialScrollIndex={isEditing ? 0 : Math.max(0, currentIndex - 1)}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={screenStyles.listContent}
          renderItem={({ item, index }) => (
            <ListGroupItem
              isFirst={index === 0}
              isLast={firstIndex + index === tracks.length - 1}
            >
              {renderRow(item, firstIndex + index)}
            </ListGroupItem>
          )}
        />
      </View>
      {canEdit && (
        <Button
          variant={isEditing ? 'primary' : 'tonal'}
          icon={isEditing ? 'check' : 'swap-vertical'}
          label={t(isEditing ? 'player.queue.done' : 'player.queue.edit')}
          onPress={() => setIsEditRequested(!isEditing)}
          style={styles.editButton}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  editButton: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
