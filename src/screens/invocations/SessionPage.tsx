import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Card, IconButton } from '../../components/ui';
import { t } from '../../i18n';
import type { Invocation } from '../../services/queries/invocationQueries';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { InvocationText } from './InvocationText';

interface SessionPageProps {
  invocation: Invocation;
  isCounted: boolean;
  onReset: () => void;
  onOpenDisplay: () => void;
}

export function SessionPage({
  invocation,
  isCounted,
  onReset,
  onOpenDisplay,
}: SessionPageProps): ReactElement {
  const { title, source } = invocation;
  return (
    <Card isPadded={false} style={styles.card}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.tools}>
          <IconButton
            icon="format-size"
            variant="plain"
            label={t('invocations.display.title')}
            onPress={onOpenDisplay}
          />
          {isCounted && (
            <IconButton
              icon="restore"
              variant="plain"
              label={t('invocations.counter.reset', { title })}
              onPress={onReset}
            />
          )}
        </View>
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <InvocationText invocation={invocation} align="center" />
          <AppText variant="caption" color="textSecondary" align="center">
            {source}
          </AppText>
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: spacing.lg, overflow: 'hidden' },
  content: { flexGrow: 1 },
  tools: {
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  texts: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: MIN_TOUCH_SIZE,
  },
});
