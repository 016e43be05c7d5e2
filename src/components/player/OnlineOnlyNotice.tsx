import type { ReactElement } from 'react';
import { useIsPlayable } from '../../hooks/usePlayer';
import { t } from '../../i18n';
import { Notice } from '../ui';

/** Shown offline, when the file at `mediaUrl` is not downloaded. */
export function OnlineOnlyNotice({
  mediaUrl,
}: {
  mediaUrl: string;
}): ReactElement | null {
  if (useIsPlayable(mediaUrl)) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={t('common.availableOnline')}
    />
  );
}
