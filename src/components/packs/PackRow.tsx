import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  sumFileSizes,
  type DownloadRequest,
} from '../../domain/downloads/download';
import type { PackId } from '../../domain/packs/packId';
import { useDownloadCaption, useDownloadState } from '../../hooks/useDownloads';
import { usePack } from '../../hooks/usePack';
import { t } from '../../i18n';
import { formatFileSize } from '../../i18n/formatQuantity';
import { OfflineError } from '../../services/api/ApiError';
import { colors, MIN_TOUCH_SIZE } from '../../theme';
import { DownloadButton } from '../DownloadButton';
import { RemoveDownloadSheet } from '../RemoveDownloadSheet';
import { Icon, IconButton, ListRow, type IconName } from '../ui';

interface PackRowProps {
  id: PackId;
  title: string;
  /** Replaces `title` in the row, but not in the buttons' labels. */
  label?: string;
  icon?: IconName;
  leading?: ReactNode;
}

/** A pack with its size and state, and the buttons that download, update and delete it. */
export function PackRow({
  id,
  title,
  label = title,
  icon,
  leading,
}: PackRowProps): ReactElement {
  const { data: request, error, refetch } = usePack(id, title);
  const rowProps = { title: label, icon, leading };
  if (request) return <AvailablePackRow {...rowProps} request={request} />;
  if (!error) return <ListRow {...rowProps} subtitle={t('common.loading')} />;

  const isOffline = error instanceof OfflineError;
  return (
    <ListRow
      {...rowProps}
      subtitle={t(isOffline ? 'common.availableOnline' : 'common.errors.title')}
      action={
        <IconButton
          icon={isOffline ? 'cloud-off-outline' : 'refresh'}
          variant="plain"
          label={t('downloads.actions.retry', { title })}
          onPress={() => void refetch()}
        />
      }
    />
  );
}

function AvailablePackRow({
  request,
  ...rowProps
}: Omit<PackRowProps, 'id' | 'label'> & {
  request: DownloadRequest;
}): ReactElement {
  const { id, title, files } = request;
  const { status } = useDownloadState([request]);
  const caption = useDownloadCaption([request]);
  const [isRemovalVisible, setIsRemovalVisible] = useState(false);

  if (files.length === 0 && status === 'none') {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('packs.alreadyStored')}
        action={
          <View style={styles.mark}>
            <Icon name="check-circle-outline" color={colors.primary} />
          </View>
        }
      />
    );
  }

  const size = formatFileSize(sumFileSizes(files));
  const contents = id === 'quran_text' ? id : 'audio';
  const sizeText =
    status === 'downloaded'
      ? t('packs.downloaded', { size })
      : t(`packs.contents.${contents}`, { size });
  const isRemovable = ['downloaded', 'outdated', 'failed'].includes(status);
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={caption ?? sizeText}
        action={
          <View style={styles.actions}>
            {status !== 'downloaded' && (
              <DownloadButton requests={[request]} title={title} />
            )}
            {isRemovable && (
              <IconButton
                icon="trash-can-outline"
                variant="plain"
                label={t('downloads.actions.remove', { title })}
                onPress={() => setIsRemovalVisible(true)}
              />
            )}
          </View>
        }
      />
      <RemoveDownloadSheet
        ids={[id]}
        title={title}
        isVisible={isRemovalVisible}
        onClose={() => setIsRemovalVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  mark: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
