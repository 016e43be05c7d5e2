import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroupItem } from '../../components/ui';
import type { GuideItem } from '../../services/queries/guideQueries';
import { spacing } from '../../theme';
import { GuideRow } from './GuideRow';
import { ReminderCard } from './ReminderCard';
import { VideoCard } from './VideoCard';

interface GuideListItemProps {
  item: GuideItem;
  previousItem: GuideItem | undefined;
  nextItem: GuideItem | undefined;
  isDailyReminder: boolean;
}

function isShownAsRow(item: GuideItem | undefined): boolean {
  return item?.type === 'audio' || item?.type === 'illustrated';
}

/** A reminder or a video has a card of its own. Adjacent rows of the other types share one. */
export const GuideListItem = memo(function GuideListItem({
  item,
  previousItem,
  nextItem,
  isDailyReminder,
}: GuideListItemProps): ReactElement {
  const isLastOfCard = !isShownAsRow(item) || !isShownAsRow(nextItem);
  return (
    <View style={isLastOfCard && styles.lastOfCard}>
      {item.type === 'reminder' && (
        <ReminderCard reminder={item} isDaily={isDailyReminder} />
      )}
      {item.type === 'video' && <VideoCard video={item} />}
      {isShownAsRow(item) && (
        <ListGroupItem
          isFirst={!isShownAsRow(previousItem)}
          isLast={isLastOfCard}
        >
          <GuideRow item={item} />
        </ListGroupItem>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ lastOfCard: { paddingBottom: spacing.md } });
