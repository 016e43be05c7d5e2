import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  AppText,
  ListGroup,
  PatternBackground,
  ProgressBar,
  SwitchRow,
} from '../../components/ui';
import { useDownloadedBytes, useFreeBytes } from '../../hooks/useDownloads';
import { useFollowedSeries } from '../../hooks/useFollowedSeries';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatFileSize } from '../../i18n/formatQuantity';
import { heroGradients, radii, spacing } from '../../theme';

/** Keeps a few megabytes visible on a bar that spans gigabytes. */
const MIN_VISIBLE_RATIO = 0.02;

export function StorageSummary(): ReactElement {
  const { settingsStore, automaticStore } = useServices().downloads;
  const isWifiOnly = useStore(settingsStore, (state) => state.isWifiOnly);
  const isFollowedWifiOnly = useStore(
    automaticStore,
    (state) => state.isWifiOnly,
  );
  const hasFollowedSeries = Object.keys(useFollowedSeries()).length > 0;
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
      <ListGroup>
        <SwitchRow
          icon="wifi"
          title={t('downloads.wifiOnly')}
          subtitle={t('downloads.wifiOnlyHint')}
          isOn={isWifiOnly}
          onChange={(isOn) => settingsStore.setState({ isWifiOnly: isOn })}
        />
        {hasFollowedSeries && !isWifiOnly && (
          <SwitchRow
            icon="rss"
            title={t('downloads.followedWifiOnly')}
            subtitle={t('downloads.followedWifiOnlyHint')}
            isOn={isFollowedWifiOnly}
            onChange={(isOn) => automaticStore.setState({ isWifiOnly: isOn })}
          />
        )}
      </ListGroup>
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
