import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsPlayable } from '../../hooks/usePlayer';
import { Notice } from '../ui';

/** Shown offline, when the file at `mediaUrl` is not downloaded. */
export function OnlineOnlyNotice({
  mediaUrl,
}: {
  mediaUrl: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (useIsPlayable(mediaUrl)) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={t('common.availableOnline')}
    />
  );
}
