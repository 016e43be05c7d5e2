import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MainPackRow } from '../../components/packs/MainPackRow';
import { AppText, Card } from '../../components/ui';
import { useDownloadsStore } from '../../hooks/useDownloads';
import { t } from '../../i18n';
import { spacing } from '../../theme';

/** Verses are searched on the phone, so they need the text pack. */
export function VerseSearchOffer(): ReactElement | null {
  const isMissing = useDownloadsStore(
    ({ isLoaded, records }) => isLoaded && !records.quran_text?.completed,
  );
  if (!isMissing) return null;
  return (
    <View style={styles.offer}>
      <AppText variant="secondary" color="textSecondary">
        {t('search.textPack')}
      </AppText>
      <Card tone="primary" isPadded={false}>
        <MainPackRow id="quran_text" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.sm, paddingTop: spacing.lg },
});
