import type { ReactElement } from 'react';
import type { DownloadRequest } from '../domain/downloads/download';
import { isInProgress } from '../domain/downloads/downloadState';
import { t } from '../i18n';
import { DownloadProgressButton } from './DownloadProgressButton';
import { IconButton } from './ui';
import { DOWNLOAD_APPEARANCES, useDownloadControl } from './useDownloadControl';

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
  const { status, onPress, sheets } = useDownloadControl(requests, title);
  const isOnDark = variant === 'onDark' || variant === 'onImage';

  if (isInProgress(status)) {
    return (
      <DownloadProgressButton
        requests={requests}
        label={t('downloads.actions.cancel', { title })}
        isOnDark={isOnDark}
        onPress={onPress}
      />
    );
  }

  const { action, icon, color } = DOWNLOAD_APPEARANCES[status];
  return (
    <>
      <IconButton
        icon={icon}
        label={t(`downloads.actions.${action}`, { title })}
        variant={variant}
        color={isOnDark && color ? 'gold' : color}
        isDisabled={requests.length === 0}
        onPress={onPress}
      />
      {sheets}
    </>
  );
}
