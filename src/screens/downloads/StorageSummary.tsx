import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, PatternBackground, ProgressBar } from '../../components/ui';
import { useDownloadedBytes, useFreeBytes } from '../../hooks/useDownloads';
import { t } from '../../i18n';
import { formatFileSize } from '../../i18n/formatQuantity';
import { heroGradients, radii, spacing } from '../../theme';
import { MobileDataRow } from './MobileDataRow';

/** Keeps a few megabytes visible on a bar that spans gigabytes. */
const MIN_VISIBLE_RATIO = 0.02;

export function StorageSummary(): ReactElement {
  const usedBytes = useDownloadedBytes();
  const freeBytes = useFreeBytes();
  const ratio =
    usedBytes > 0 && freeBytes !== undefined
      ? Math.max(MIN_VISIBLE_RATIO, usedBytes / (usedBytes + freeBytes))
      : 0;
  return (
    <View style={styles.summary}>
      <View style={styles.card}>
        <PatternBackground gradient={heroGradients.day} />
        <View accessible>
          <AppText variant="secondary" color="goldOnDark">
            {t('downloads.storageUsed')}
          </AppText>
          <AppText variant="display" color="onDark">
            {formatFileSize(usedBytes)}
          </AppText>
        </View>
        <ProgressBar
          label={t('downloads.storageUsed')}
          ratio={ratio}
          color="gold"
          trackColor="onDarkOverlay"
        />
        {freeBytes !== undefined && (
          <AppText variant="secondary" color="onDarkSecondary">
            {t('downloads.storageFree', { size: formatFileSize(freeBytes) })}
          </AppText>
        )}
      </View>
      <MobileDataRow />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
});
