import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutboxBadge } from '../../components/OutboxBadge';
import {
  AppText,
  AttentionDot,
  Badge,
  type BadgeTone,
} from '../../components/ui';
import type { MyQuestion } from '../../hooks/useMyQuestions';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { QuestionByline } from './QuestionByline';

const STATUS_TONES: Record<MyQuestion['status'], BadgeTone> = {
  pending: 'gold',
  assigned: 'blue',
  answered: 'green',
  rejected: 'error',
  withdrawn: 'neutral',
};

export function MyQuestionByline({
  question: { topic, createdAt, status, outboxStatus },
  isUnread = false,
}: {
  question: MyQuestion;
  isUnread?: boolean;
}): ReactElement {
  const statusBadge = outboxStatus ? (
    <OutboxBadge status={outboxStatus} />
  ) : (
    <Badge
      label={t(`questions.statuses.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
  return (
    <QuestionByline
      topic={topic}
      date={createdAt}
      statusBadge={
        <View style={styles.badges}>
          {statusBadge}
          {isUnread && (
            <>
              <AttentionDot />
              <AppText variant="caption" weight="semiBold" color="error">
                {t('questions.unread.badge')}
              </AppText>
            </>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
