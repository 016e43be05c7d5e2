import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TrackRow } from '../../components/player/TrackRow';
import {
  ListGroupItem,
  screenStyles,
  Sheet,
  type SheetVisibilityProps,
} from '../../components/ui';
import { useQueue } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

const ROW_HEIGHT = 72;

export function QueueSheet(
  sheetProps: SheetVisibilityProps & { title: string },
): ReactElement {
  const { player } = useServices();
  const { tracks, currentIndex } = useQueue();
  const maxHeight = useWindowDimensions().height * 0.6;
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <View
        style={{
          height: Math.min(maxHeight, (tracks.length + 0.5) * ROW_HEIGHT),
        }}
      >
        <FlashList
          data={tracks}
          keyExtractor={(track) => track.id}
          initialScrollIndex={Math.max(0, currentIndex - 1)}
          contentContainerStyle={screenStyles.listContent}
          renderItem={({ item, index }) => (
            <ListGroupItem
              isFirst={index === 0}
              isLast={index === tracks.length - 1}
            >
              <TrackRow
                track={item}
                number={item.ordinal?.number ?? index + 1}
                mediaLabel={t('player.mediaTypes.audio')}
                onPress={() => {
                  player.playIndex(index);
                  sheetProps.onClose();
                }}
              />
            </ListGroupItem>
          )}
        />
      </View>
    </Sheet>
  );
}
