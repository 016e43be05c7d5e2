import type { ReactElement } from 'react';
import type { Track } from '../../domain/player/track';
import { useIsPlayable } from '../../hooks/usePlayer';
import { t } from '../../i18n';
import { Notice } from '../ui';

/** Shown offline, when `track` is not downloaded. */
export function OnlineOnlyNotice({
  track,
}: {
  track: Track;
}): ReactElement | null {
  if (useIsPlayable(track)) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={t('common.availableOnline')}
    />
  );
}
