import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BookmarkButton } from '../../components/BookmarkButton';
import { PatternBackground, Screen, ScreenHeader } from '../../components/ui';
import { isBookmarkable } from '../../domain/player/track';
import { usePlayback } from '../../hooks/usePlayer';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { playerGradients, spacing } from '../../theme';
import { PlayerActions } from './PlayerActions';
import { PlayerCover } from './PlayerCover';
import { PlayerStatus } from './PlayerStatus';
import { PlayerTitle } from './PlayerTitle';
import { SeekBar } from './SeekBar';
import { TransportControls } from './TransportControls';

export function PlayerScreen({
  navigation,
}: ScreenProps<'Player'>): ReactElement {
  const track = usePlayback((state) => state.track);

  useEffect(() => {
    if (!track && navigation.canGoBack()) navigation.goBack();
  }, [track, navigation]);

  const background = (
    <PatternBackground
      gradient={playerGradients[track?.artwork.tint ?? 'green']}
      patternOpacity={0.05}
    />
  );
  if (!track) return <Screen background={background}>{null}</Screen>;

  return (
    <Screen hasDarkTop background={background}>
      <ScreenHeader
        variant="onDark"
        backIcon="chevron-down"
        title={track.collectionTitle}
        subtitle={track.ordinal && t('player.ordinal', track.ordinal)}
        action={
          isBookmarkable(track) && (
            <BookmarkButton
              targetType={track.kind}
              targetId={track.id}
              variant="onDark"
            />
          )
        }
      />
      <ScrollView contentContainerStyle={styles.content}>
        <PlayerCover artwork={track.artwork} onSwipeDown={navigation.goBack} />
        <View style={styles.details}>
          <PlayerTitle track={track} />
          <PlayerStatus />
          <SeekBar />
        </View>
        <TransportControls />
        <PlayerActions track={track} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  details: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
