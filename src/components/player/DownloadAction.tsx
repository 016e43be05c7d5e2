import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DownloadRequest } from '../../domain/downloads/download';
import { isInProgress } from '../../domain/downloads/downloadState';
import {
  useDownloadProgress,
  useDownloadState,
} from '../../hooks/useDownloads';
import { useServices } from '../../hooks/useServices';
import { RemoveDownloadSheet } from '../RemoveDownloadSheet';
import type { IconName } from '../ui';

const ICONS = {
  none: 'tray-arrow-down',
  inProgress: 'stop-circle-outline',
  waiting: 'stop-circle-outline',
  failed: 'reload-alert',
  outdated: 'update',
  downloaded: 'arrow-down-circle',
} as const;

interface DownloadActionProps {
  request: DownloadRequest;
  children: (action: {
    icon: IconName;
    caption: string;
    onPress: () => void;
  }) => ReactNode;
}

/** The download control where it has room for a caption. `children` draws it. */
export function DownloadAction({
  request,
  children,
}: DownloadActionProps): ReactElement {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const { status } = useDownloadState([request]);
  const percent = useDownloadProgress([request]);
  const [isRemovalVisible, setIsRemovalVisible] = useState(false);
  const pendingState = status === 'active' ? 'inProgress' : 'waiting';
  const state = isInProgress(status) ? pendingState : status;

  function onPress(): void {
    if (isInProgress(status)) downloads.cancel([request.id]);
    else if (status === 'downloaded') setIsRemovalVisible(true);
    else downloads.enqueue([request]);
  }

  return (
    <>
      {children({
        icon: ICONS[state],
        caption: t(`player.download.${state}`, { percent }),
        onPress,
      })}
      <RemoveDownloadSheet
        ids={[request.id]}
        title={request.title}
        isVisible={isRemovalVisible}
        onClose={() => setIsRemovalVisible(false)}
      />
    </>
  );
}
