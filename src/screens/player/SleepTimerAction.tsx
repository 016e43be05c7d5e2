import { useState, type ReactElement } from 'react';
import { OptionSheet } from '../../components/ui';
import type { Track } from '../../domain/player/track';
import { MINUTE_MS } from '../../domain/time/isoDate';
import { useClockValue } from '../../hooks/useClockValue';
import { useSleepTimer } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatQuantity';
import { PlayerAction } from './PlayerAction';

const MINUTE_COUNTS = [5, 15, 30, 45, 60];

export function SleepTimerAction({ track }: { track: Track }): ReactElement {
  const { player } = useServices();
  const timer = useSleepTimer();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('player.sleepTimer.title');
  const caption = useClockValue((now) => {
    if (!timer) return title;
    if (timer.type === 'endOfTrack') return t('player.sleepTimer.atEnd');
    const minutes = Math.ceil((timer.expiresAt - now.getTime()) / MINUTE_MS);
    return formatDuration(Math.max(1, minutes) * 60);
  });

  return (
    <>
      <PlayerAction
        icon="moon-waning-crescent"
        caption={caption}
        label={
          timer
            ? t('player.actionWithTitle', { action: title, title: caption })
            : title
        }
        isActive={timer !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet<number | 'endOfTrack' | null>
        label={t('player.sleepTimer.question')}
        options={[
          { value: null, label: t('player.sleepTimer.off') },
          ...MINUTE_COUNTS.map((value) => ({
            value,
            label: t('player.sleepTimer.after', {
              duration: formatDuration(value * 60),
            }),
          })),
          {
            value: 'endOfTrack',
            label: t(
              track.kind === 'lesson'
                ? 'player.sleepTimer.endOfEpisode'
                : 'player.sleepTimer.endOfTrack',
            ),
          },
        ]}
        value={
          timer && (timer.type === 'duration' ? timer.minuteCount : timer.type)
        }
        onChange={player.sleepTimer.set}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
