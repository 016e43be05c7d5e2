import { useNavigation } from '@react-navigation/native';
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
import { t } from '../../i18n';
import { formatFileSize } from '../../i18n/formatQuantity';
import { spacing } from '../../theme';

const ITEM_LINK = /^oulfa:\/\/(?:lessons\/([^/]+)|guide)\/([^/]+)$/;

interface DownloadRowProps {
  request: DownloadRequest;
  onRemove: () => void;
}

export function DownloadRow({
  request,
  onRemove,
}: DownloadRowProps): ReactElement {
  const navigation = useNavigation();
  const { status } = useDownloadState([request]);
  const caption = useDownloadCaption([request]);
  const { title, link = '', files, isAudioOnly } = request;
  const size = formatFileSize(sumFileSizes(files));

  // Not through the link itself, which would open another tab and leave this screen.
  function openItem(): void {
    const [, seriesId, id] = ITEM_LINK.exec(link) ?? [];
    if (!id) return;
    if (seriesId) navigation.navigate('LessonEpisode', { seriesId, id });
    else navigation.navigate('GuideItem', { id });
  }

  return (
    <View style={styles.row}>
      <Touchable onPress={openItem} style={styles.texts}>
        <AppText>{title}</AppText>
        <AppText
          variant="secondary"
          color={status === 'failed' ? 'error' : 'textSecondary'}
        >
          {caption ?? (isAudioOnly ? t('downloads.audioOnly', { size }) : size)}
        </AppText>
      </Touchable>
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
