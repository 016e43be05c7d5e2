import type { ReactElement, ReactNode } from 'react';
import type { DownloadRequest } from '../../domain/downloads/download';
import { isInProgress } from '../../domain/downloads/downloadState';
import { useDownloadProgress } from '../../hooks/useDownloads';
import { t } from '../../i18n';
import type { IconName } from '../ui';
import {
  DOWNLOAD_APPEARANCES,
  useDownloadControl,
} from '../useDownloadControl';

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
  const { status, onPress, sheets } = useDownloadControl(
    [request],
    request.title,
  );
  const percent = useDownloadProgress([request]);
  const pendingState = status === 'active' ? 'inProgress' : 'waiting';
  const state = isInProgress(status) ? pendingState : status;

  return (
    <>
      {children({
        icon: isInProgress(status)
          ? 'stop-circle-outline'
          : DOWNLOAD_APPEARANCES[status].icon,
        caption: t(`player.download.${state}`, { percent }),
        onPress,
      })}
      {sheets}
    </>
  );
}
