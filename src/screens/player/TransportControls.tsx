import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayPauseButton } from '../../components/player/PlayPauseButton';
import { IconButton } from '../../components/ui';
import { hasNextTrack } from '../../domain/player/queue';
import { useQueue } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  SKIP_BACKWARD_SEC,
  SKIP_FORWARD_SEC,
} from '../../platform/audioPlayer';

const BUTTON_PROPS = {
  variant: 'plain',
  color: 'onDark',
  size: 48,
  isRepeatable: true,
} as const;

export function TransportControls(): ReactElement {
  const { player } = useServices();
  const queue = useQueue();
  return (
    <View style={styles.row}>
      <IconButton
        {...BUTTON_PROPS}
        icon="skip-previous"
        iconSize={32}
        label={t('player.previous')}
        onPress={player.previous}
      />
      <IconButton
        {...BUTTON_PROPS}
        icon={`rewind-${SKIP_BACKWARD_SEC}`}
        iconSize={34}
        label={t('player.skipBackward', { seconds: SKIP_BACKWARD_SEC })}
        onPress={() => player.seekBy(-SKIP_BACKWARD_SEC)}
      />
      <PlayPauseButton variant="gold" size={76} iconSize={42} />
      <IconButton
        {...BUTTON_PROPS}
        icon={`fast-forward-${SKIP_FORWARD_SEC}`}
        iconSize={34}
        label={t('player.skipForward', { seconds: SKIP_FORWARD_SEC })}
        onPress={() => player.seekBy(SKIP_FORWARD_SEC)}
      />
      <IconButton
        {...BUTTON_PROPS}
        icon="skip-next"
        iconSize={32}
        label={t('player.next')}
        isDisabled={!hasNextTrack(queue)}
        onPress={player.next}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
});
