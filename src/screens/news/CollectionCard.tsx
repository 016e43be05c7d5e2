import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ProgressBar } from '../../components/ui';
import { getDeviceDate } from '../../domain/time/getDeviceDate';
import { useClockValue } from '../../hooks/useClockValue';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { t } from '../../i18n';
import {
  formatAmount,
  formatTimeLeft,
  formatUpdateDay,
} from '../../i18n/formatCollection';
import type { Collection } from '../../services/queries/newsQueries';
import { colors, radii, spacing } from '../../theme';

/** A collection's progress and, until it ends, the link to the site that takes the payment. */
export function CollectionCard({
  collection,
}: {
  collection: Collection;
}): ReactElement {
  const {
    donationUrl,
    siteName,
    goalAmount,
    raisedAmount,
    raisedUpdatedAt,
    endDate,
  } = collection;
  const openUrl = useOpenUrl();
  const today = useClockValue(getDeviceDate);
  const canDonate = today <= endDate && donationUrl.startsWith('https://');
  return (
    <View style={styles.card}>
      <View style={styles.amounts}>
        <AppText variant="title" color="primary">
          {formatAmount(raisedAmount)}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('news.collection.goal', { amount: formatAmount(goalAmount) })}
        </AppText>
      </View>
      <ProgressBar
        label={t('news.collection.progress')}
        ratio={raisedAmount / goalAmount}
        height={6}
      />
      <View style={styles.captions}>
        <AppText variant="caption" color="textSecondary">
          {formatUpdateDay(new Date(raisedUpdatedAt), today)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatTimeLeft(endDate, today)}
        </AppText>
      </View>
      {canDonate && (
        <>
          <Button
            icon="hand-heart"
            label={t('news.collection.donate')}
            onPress={() => openUrl(donationUrl)}
            style={styles.button}
          />
          <AppText variant="caption" color="textSecondary" align="center">
            {t('news.collection.site', { siteName })}
          </AppText>
        </>
      )}
    </View>
  );
}

const wrappingRow = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  columnGap: spacing.sm,
} as const;

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  amounts: { ...wrappingRow, alignItems: 'baseline' },
  captions: { ...wrappingRow, justifyContent: 'space-between' },
  button: { marginTop: spacing.xs },
});
