import type { ReactElement } from 'react';
import { Notice } from '../ui';
import type { DownloadRequest } from '../../domain/downloads/download';
import { useDownloadCaption, useDownloadState } from '../../hooks/useDownloads';

export function DownloadFailureNotice({
  requests,
}: {
  requests: DownloadRequest[];
}): ReactElement | null {
  const { status } = useDownloadState(requests);
  const caption = useDownloadCaption(requests);
  if (status !== 'failed' || !caption) return null;
  return <Notice tone="error" message={caption} />;
}
