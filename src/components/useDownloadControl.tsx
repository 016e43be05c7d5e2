import { useState, type ReactElement } from 'react';
import type { DownloadRequest } from '../domain/downloads/download';
import {
  isInProgress,
  type DownloadStatus,
} from '../domain/downloads/downloadState';
import { useDownloadState } from '../hooks/useDownloads';
import { useServices } from '../hooks/useServices';
import { RemoveDownloadSheet } from './RemoveDownloadSheet';

export const DOWNLOAD_APPEARANCES = {
  none: { action: 'download', icon: 'tray-arrow-down', color: undefined },
  failed: { action: 'retry', icon: 'reload-alert', color: 'error' },
  outdated: { action: 'update', icon: 'update', color: 'goldText' },
  downloaded: { action: 'remove', icon: 'arrow-down-circle', color: 'primary' },
} as const;

interface DownloadControl {
  status: DownloadStatus;
  /** Starts, cancels, retries, updates or offers to remove, according to `status`. */
  onPress: () => void;
  /** The confirmation that `onPress` opens. Render it beside the control. */
  removalSheet: ReactElement;
}

export function useDownloadControl(
  requests: DownloadRequest[],
  title: string,
): DownloadControl {
  const { downloads } = useServices();
  const { status } = useDownloadState(requests);
  const [isRemovalVisible, setIsRemovalVisible] = useState(false);
  const ids = requests.map(({ id }) => id);
  return {
    status,
    onPress() {
      if (isInProgress(status)) downloads.cancel(ids);
      else if (status === 'downloaded') setIsRemovalVisible(true);
      else downloads.enqueue(requests);
    },
    removalSheet: (
      <RemoveDownloadSheet
        ids={ids}
        title={title}
        isVisible={isRemovalVisible}
        onClose={() => setIsRemovalVisible(false)}
      />
    ),
  };
}
