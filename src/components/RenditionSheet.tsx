import type { ReactElement } from 'react';
import {
  sumFileSizes,
  toAudioOnly,
  type DownloadRequest,
} from '../domain/downloads/download';
import { t } from '../i18n';
import { formatFileSize } from '../i18n/formatQuantity';
import { ActionSheet, type SheetAction, type SheetVisibilityProps } from './ui';

interface RenditionSheetProps extends SheetVisibilityProps {
  requests: DownloadRequest[];
  onChoose: (requests: DownloadRequest[]) => void;
}

/** Offers the videos among `requests` as sound alone or whole, with the size of each choice. */
export function RenditionSheet({
  requests,
  onChoose,
  ...visibilityProps
}: RenditionSheetProps): ReactElement {
  function createAction(medium: 'audio' | 'video'): SheetAction {
    const chosen = medium === 'audio' ? requests.map(toAudioOnly) : requests;
    const size = formatFileSize(
      sumFileSizes(chosen.flatMap(({ files }) => files)),
    );
    return {
      label: t(`downloads.rendition.${medium}`, { size }),
      icon: medium === 'audio' ? 'headphones' : 'video-outline',
      onPress: () => onChoose(chosen),
    };
  }
  return (
    <ActionSheet
      {...visibilityProps}
      title={t('downloads.rendition.title')}
      actions={[createAction('audio'), createAction('video')]}
    />
  );
}
