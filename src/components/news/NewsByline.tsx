import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatRelativeDate } from '../../i18n/formatDate';
import type { NewsItem } from '../../services/queries/newsQueries';
import { spacing } from '../../theme';
import { AppText, Badge } from '../ui';
import { CATEGORY_ARTWORK } from './categoryArtwork';

interface NewsBylineProps {
  item: NewsItem;
  formatPublicationDate?: (date: Date) => string;
}

export function NewsByline({
  item: { category, publishedAt },
  formatPublicationDate = formatRelativeDate,
}: NewsBylineProps): ReactElement {
  return (
    <View style={styles.byline}>
      <Badge
        label={t(`news.categories.${category}`)}
        tone={CATEGORY_ARTWORK[category].tint}
      />
      <AppText variant="caption" color="textSecondary">
        {formatPublicationDate(new Date(publishedAt))}
      </AppText>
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
});
