import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DownloadRequest } from '../domain/downloads/download';
import { isInProgress } from '../domain/downloads/downloadState';
import { useDownloadState } from '../hooks/useDownloads';
import { useServices } from '../hooks/useServices';
import { DownloadProgressButton } from './DownloadProgressButton';
import { RemoveDownloadSheet } from './RemoveDownloadSheet';
import { IconButton } from './ui';

const APPEARANCES = {
  none: { action: 'download', icon: 'tray-arrow-down', color: undefined },
  failed: { action: 'retry', icon: 'reload-alert', color: 'error' },
  outdated: { action: 'update', icon: 'update', color: 'goldText' },
  downloaded: { action: 'remove', icon: 'arrow-down-circle', color: 'primary' },
} as const;

interface DownloadButtonProps {
  /** One episode or pack, or all the episodes of a series. */
  requests: DownloadRequest[];
  /** Names the content in the button's label and in the removal sheet. */
  title: string;
  variant?: 'plain' | 'surface' | 'onDark' | 'onImage';
}

/** Starts, cancels, retries, updates or removes `requests`, according to their state. */
export function DownloadButton({
  requests,
  title,
  variant = 'plain',
}: DownloadButtonProps): ReactElement {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const { status } = useDownloadState(requests);
  const [isRemovalVisible, setIsRemovalVisible] = useState(false);
  const ids = requests.map(({ id }) => id);
  const isOnDark = variant === 'onDark' || variant === 'onImage';

  if (isInProgress(status)) {
    return (
      <DownloadProgressButton
        requests={requests}
        label={t('downloads.actions.cancel', { title })}
        isOnDark={isOnDark}
        onPress={() => downloads.cancel(ids)}
      />
    );
  }

  const { action, icon, color } = APPEARANCES[status];
  return (
    <>
      <IconButton
        icon={icon}
        label={t(`downloads.actions.${action}`, { title })}
        variant={variant}
        color={isOnDark && color ? 'gold' : color}
        isDisabled={requests.length === 0}
        onPress={() =>
          action === 'remove'
            ? setIsRemovalVisible(true)
            : downloads.enqueue(requests)
        }
      />
      <RemoveDownloadSheet
        ids={ids}
        title={title}
        isVisible={isRemovalVisible}
        onClose={() => setIsRemovalVisible(false)}
      />
    </>
  );
}
