import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RestartButtons } from '../../components/RestartButtons';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  useAnnouncement,
} from '../../components/ui';
import { t } from '../../i18n';
import type { Occasion } from '../../services/queries/invocationQueries';
import { spacing } from '../../theme';
import { SessionProgress } from './SessionProgress';

interface SessionSummaryProps {
  occasion: Occasion;
  onRestart: () => void;
}

export function SessionSummary({
  occasion: { title, invocations },
  onRestart,
}: SessionSummaryProps): ReactElement {
  useAnnouncement(t('invocations.session.finishedToday'));
  return (
    <Screen
      footer={
        <RestartButtons
          restartLabel={t('invocations.session.restart')}
          onRestart={onRestart}
        />
      }
    >
      <ScreenHeader title={title} backIcon="close" />
      <SessionProgress doneFlags={invocations.map(() => true)} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="check"
          title={t('invocations.session.finishedToday')}
          message={t('invocations.session.summary', {
            count: invocations.length,
          })}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
