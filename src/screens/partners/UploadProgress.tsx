import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ProgressBar, screenStyles } from '../../components/ui';
import type { ListedRequest } from '../../hooks/usePartners';
import { t } from '../../i18n';
import { spacing } from '../../theme';

/** Shows nothing unless the request's attachment is being uploaded. */
export function UploadProgress({
  request,
}: {
  request: ListedRequest;
}): ReactElement | null {
  if (request.status !== 'sending' || !request.attachment) return null;
  const percent = Math.round(request.uploadRatio * 100);
  return (
    <View style={styles.row}>
      <View style={screenStyles.fill}>
        <ProgressBar
          label={t('partners.request.progress')}
          ratio={request.uploadRatio}
        />
      </View>
      <AppText variant="secondary" color="textSecondary">
        {t('partners.request.percent', { percent })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
