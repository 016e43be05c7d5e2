import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ARTWORK } from '../../domain/news/categoryArtwork';
import { isPinned } from '../../domain/news/newsOrder';
import { getDeviceDate } from '../../domain/time/getDeviceDate';
import { useClockValue } from '../../hooks/useClockValue';
import { t } from '../../i18n';
import { formatTimeLeft } from '../../i18n/formatCollection';
import { formatDate, formatRelativeDate } from '../../i18n/formatDate';
import { formatDuration } from '../../i18n/formatQuantity';
import type { NewsItem } from '../../services/queries/newsQueries';
import { colors, spacing } from '../../theme';
import { AppText, Badge, Icon, type IconName } from '../ui';

interface NewsBylineProps {
  item: NewsItem;
  /** Shows the full date, and nothing that the article itself shows. */
  isInArticle?: boolean;
}

function Caption({
  text,
  icon,
}: {
  text: string;
  icon?: IconName;
}): ReactElement {
  return (
    <View style={styles.caption}>
      {icon && <Icon name={icon} size={14} color={colors.textSecondary} />}
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

function ListCaptions({ item }: { item: NewsItem }): ReactElement {
  const { collection, recording, publishedAt } = item;
  const today = useClockValue(getDeviceDate);
  const dateText = useClockValue((now) =>
    collection
      ? formatTimeLeft(collection.endDate, today)
      : formatRelativeDate(new Date(publishedAt), now),
  );
  return (
    <>
      {isPinned(item, today) ? (
        <Caption icon="pin" text={t('news.pinned')} />
      ) : (
        <Caption text={dateText} />
      )}
      {recording && (
        <Caption
          icon={
            recording.mediaType === 'video'
              ? 'play-circle-outline'
              : 'headphones'
          }
          text={formatDuration(recording.durationSec)}
        />
      )}
    </>
  );
}

export function NewsByline({
  item,
  isInArticle = false,
}: NewsBylineProps): ReactElement {
  return (
    <View style={styles.byline}>
      <Badge
        label={t(`news.categories.${item.category}`)}
        tone={CATEGORY_ARTWORK[item.category].tint}
      />
      {isInArticle ? (
        <Caption text={formatDate(new Date(item.publishedAt))} />
      ) : (
        <ListCaptions item={item} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    flexShrink: 1,
  },
  text: { flexShrink: 1 },
});
