import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookmarkButton } from '../../components/BookmarkButton';
import { OnlineOnlyNotice } from '../../components/player/OnlineOnlyNotice';
import { PlayButton } from '../../components/player/PlayButton';
import { AppText, Card, IconButton } from '../../components/ui';
import { useShareText } from '../../hooks/useShareText';
import { t } from '../../i18n';
import type {
  Invocation,
  Occasion,
} from '../../services/queries/invocationQueries';
import { createInvocationTrack } from '../../services/tracks/invocationTracks';
import { spacing } from '../../theme';
import { InvocationText } from './InvocationText';
import { RepeatCounter } from './RepeatCounter';

interface InvocationCardProps {
  occasion: Occasion;
  invocation: Invocation;
  count: number;
  onIncrement: () => void;
  onReset: () => void;
}

export function InvocationCard({
  occasion,
  invocation,
  ...counterProps
}: InvocationCardProps): ReactElement {
  const shareText = useShareText();
  const { id, title, textAr, transliteration, textFr, source } = invocation;
  const track = createInvocationTrack(occasion, invocation);

  function shareInvocation(): void {
    const parts = [title, textAr, transliteration, textFr, source];
    shareText({ title, message: parts.join('\n\n') });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="reading"
          weight="semiBold"
          style={styles.label}
        >
          {title}
        </AppText>
        {track && <PlayButton variant="plain" track={track} />}
        <BookmarkButton
          targetType="invocation"
          targetId={id}
          title={title}
          variant="plain"
        />
      </View>
      <InvocationText invocation={invocation} />
      {track && <OnlineOnlyNotice track={track} />}
      {invocation.repeatCount > 1 && (
        <RepeatCounter
          title={title}
          total={invocation.repeatCount}
          {...counterProps}
        />
      )}
      <View style={styles.row}>
        <AppText variant="secondary" color="textSecondary" style={styles.label}>
          {source}
        </AppText>
        <IconButton
          icon="share-variant-outline"
          variant="plain"
          iconSize={20}
          label={t('invocations.shareTitle', { title })}
          onPress={shareInvocation}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  label: { flex: 1, paddingVertical: spacing.sm },
});
