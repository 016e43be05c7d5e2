import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DownloadAction } from '../../components/player/DownloadAction';
import { formatRate, SpeedSheet } from '../../components/player/SpeedSheet';
import { getRateCategory } from '../../domain/player/playbackRules';
import {
  getVersePosition,
  isSpeech,
  type Track,
} from '../../domain/player/track';
import { usePlaybackRate, useQueue } from '../../hooks/usePlayer';
import { t } from '../../i18n';
import { PlayerAction } from './PlayerAction';
import { QueueSheet } from './QueueSheet';
import { SleepTimerAction } from './SleepTimerAction';

function getQueueTitleKey(track: Track) {
  if (getVersePosition(track)) return 'player.queue.verses';
  return track.kind === 'name' ? 'player.queue.names' : 'player.queue.upNext';
}

export function PlayerActions({ track }: { track: Track }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'speed' | 'queue' | null>(null);
  const rateCategory = getRateCategory(track);
  const rate = formatRate(usePlaybackRate(rateCategory));
  const hasQueue = useQueue().tracks.length > 1;
  const queueTitle = t(getQueueTitleKey(track));
  const closeSheet = () => setOpenSheet(null);

  return (
    <View style={styles.row}>
      <PlayerAction
        icon="speedometer"
        caption={rate}
        label={t('player.actionWithTitle', {
          action: t('player.speed'),
          title: rate,
        })}
        onPress={() => setOpenSheet('speed')}
      />
      <SleepTimerAction track={track} />
      {track.download && (
        <DownloadAction request={track.download}>
          {(action) => <PlayerAction {...action} />}
        </DownloadAction>
      )}
      {hasQueue && (
        <PlayerAction
          icon="playlist-play"
          caption={queueTitle}
          onPress={() => setOpenSheet('queue')}
        />
      )}
      <SpeedSheet
        category={rateCategory}
        isVisible={openSheet === 'speed'}
        onClose={closeSheet}
      />
      <QueueSheet
        title={queueTitle}
        isEditable={isSpeech(track)}
        isVisible={openSheet === 'queue'}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
