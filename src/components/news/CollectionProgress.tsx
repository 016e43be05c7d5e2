import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { Collection } from '../../services/queries/newsQueries';
import { spacing } from '../../theme';
import { AppText, ProgressBar, screenStyles } from '../ui';

/** The bar and percentage of a collection in a list. */
export function CollectionProgress({
  collection: { raisedAmount, goalAmount },
}: {
  collection: Collection;
}): ReactElement {
  const percent = Math.floor((100 * raisedAmount) / goalAmount);
  return (
    <View style={styles.row}>
      {/* The text beside it says the same, within the row's label. */}
      <View aria-hidden style={screenStyles.fill}>
        <ProgressBar
          label={t('news.collection.progress')}
          ratio={percent / 100}
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('news.collection.percent', { percent })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
