import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BookmarkButton } from '../../components/BookmarkButton';
import { PlayButton } from '../../components/player/PlayButton';
import { AppText, Icon, Star, Touchable } from '../../components/ui';
import { t } from '../../i18n';
import type {
  Invocation,
  Occasion,
} from '../../services/queries/invocationQueries';
import { createInvocationTrack } from '../../services/tracks/invocationTracks';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';

const MAX_STAR_SIZE = 136;
/** On a short screen, the counter leaves the rest of the height to the text. */
const MAX_STAR_HEIGHT_RATIO = 0.165;

interface SessionControlsProps {
  occasion: Occasion;
  invocation: Invocation;
  count: number;
  onCount: () => void;
}

export function SessionControls({
  occasion,
  invocation,
  count,
  onCount,
}: SessionControlsProps): ReactElement {
  const { height } = useWindowDimensions();
  const { id, title, repeatCount: total } = invocation;
  const track = createInvocationTrack(occasion, invocation);
  const isDone = count >= total;
  return (
    <View style={styles.controls}>
      <View style={styles.side}>
        {track && <PlayButton variant="surface" track={track} />}
      </View>
      <Touchable
        aria-label={
          isDone
            ? t('invocations.session.next')
            : t('invocations.counter.label', { title, count, total })
        }
        // The last tap is guarded, so that one tap too many does not count the next invocation.
        isRepeatable={count + 1 < total}
        onPress={onCount}
      >
        <Star
          size={Math.min(MAX_STAR_SIZE, height * MAX_STAR_HEIGHT_RATIO)}
          fill={colors.primary}
          stroke={colors.gold}
        >
          {isDone ? (
            <Icon name="check" size={36} color={colors.onDark} />
          ) : (
            <AppText variant="display" color="onDark" allowFontScaling={false}>
              {count}
            </AppText>
          )}
          <AppText
            variant="secondary"
            color="onDark"
            maxFontSizeMultiplier={1.2}
          >
            {isDone
              ? t('invocations.session.nextShort')
              : t('invocations.session.total', { total })}
          </AppText>
        </Star>
      </Touchable>
      <View style={styles.side}>
        <BookmarkButton
          targetType="invocation"
          targetId={id}
          title={title}
          variant="surface"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.md,
  },
  side: { width: MIN_TOUCH_SIZE },
});
