import { useState, type ReactElement } from 'react';
import type { DownloadRequest } from '../domain/downloads/download';
import {
  isInProgress,
  type DownloadStatus,
} from '../domain/downloads/downloadState';
import { useDownloadState } from '../hooks/useDownloads';
import { useServices } from '../hooks/useServices';
import { RemoveDownloadSheet } from './RemoveDownloadSheet';
import { RenditionSheet } from './RenditionSheet';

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
  /** The sheets that `onPress` opens. Render them beside the control. */
  sheets: ReactElement;
}

export function useDownloadControl(
  requests: DownloadRequest[],
  title: string,
): DownloadControl {
  const { downloads } = useServices();
  const { status } = useDownloadState(requests);
  const [openSheet, setOpenSheet] = useState<'removal' | 'rendition' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  const ids = requests.map(({ id }) => id);
  // A download that exists keeps the rendition that was chosen for it.
  const { records } = downloads.store.getState();
  const newRequests = requests.filter(({ id }) => !records[id]);
  const existingRequests = requests.filter(({ id }) => records[id]);
  const hasChoice = newRequests.some(({ audioRendition }) => audioRendition);
  return {
    status,
    onPress() {
      if (isInProgress(status)) downloads.cancel(ids);
      else if (status === 'downloaded') setOpenSheet('removal');
      else if (hasChoice) setOpenSheet('rendition');
      else downloads.enqueue(requests);
    },
    sheets: (
      <>
        <RemoveDownloadSheet
          ids={ids}
          title={title}
          isVisible={openSheet === 'removal'}
          onClose={closeSheet}
        />
        <RenditionSheet
          requests={newRequests}
          onChoose={(chosen) =>
            downloads.enqueue([...existingRequests, ...chosen])
          }
          isVisible={openSheet === 'rendition'}
          onClose={closeSheet}
        />
      </>
    ),
  };
}
