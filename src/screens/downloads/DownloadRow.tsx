import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DownloadButton } from '../../components/DownloadButton';
import { AppText, IconButton, Touchable } from '../../components/ui';
import {
  sumFileSizes,
  type DownloadRequest,
} from '../../domain/downloads/download';
import { isInProgress } from '../../domain/downloads/downloadState';
import { useDownloadCaption, useDownloadState } from '../../hooks/useDownloads';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { t } from '../../i18n';
import { formatFileSize } from '../../i18n/formatQuantity';
import { spacing } from '../../theme';

interface DownloadRowProps {
  request: DownloadRequest;
  onRemove: () => void;
}

export function DownloadRow({
  request,
  onRemove,
}: DownloadRowProps): ReactElement {
  const openLink = useOpenUrl();
  const { status } = useDownloadState([request]);
  const caption = useDownloadCaption([request]);
  const { title, link, files } = request;
  const Container = link ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container
        {...(link && { onPress: () => openLink(link) })}
        style={styles.texts}
      >
        <AppText>{title}</AppText>
        <AppText
          variant="secondary"
          color={status === 'failed' ? 'error' : 'textSecondary'}
        >
          {caption ?? formatFileSize(sumFileSizes(files))}
        </AppText>
      </Container>
      {status !== 'downloaded' && (
        <DownloadButton requests={[request]} title={title} />
      )}
      {!isInProgress(status) && (
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          label={t('downloads.actions.remove', { title })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  texts: { flex: 1, paddingLeft: 14, paddingVertical: 10 },
});
