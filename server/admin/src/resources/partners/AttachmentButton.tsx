import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Button } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { api, readData } from '../../api/client';
import { formatFileSize } from '../../components/formatQuantity';

interface AttachmentButtonProps {
  requestId: string;
  fileName: string;
  sizeBytes: number;
}

/** The route needs the bearer token, which a plain link would not send. */
async function downloadAttachment(
  requestId: string,
  fileName: string,
): Promise<void> {
  const file = await readData(
    api.GET('/staff/partner-requests/{id}/attachment', {
      params: { path: { id: requestId } },
      parseAs: 'blob',
    }),
  );
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function AttachmentButton({
  requestId,
  fileName,
  sizeBytes,
}: AttachmentButtonProps): ReactElement {
  const notify = useNotify();
  const [isDownloading, setIsDownloading] = useState(false);

  function startDownload(): void {
    setIsDownloading(true);
    downloadAttachment(requestId, fileName)
      .catch(() =>
        notify(
          'Téléchargement impossible. Actualisez la page, puis réessayez.',
          {
            type: 'error',
          },
        ),
      )
      .finally(() => setIsDownloading(false));
  }

  return (
    <Button
      variant="outlined"
      startIcon={<DownloadIcon />}
      loading={isDownloading}
      onClick={startDownload}
    >
      {fileName} · {formatFileSize(sizeBytes)}
    </Button>
  );
}
