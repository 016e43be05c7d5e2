import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, type BadgeTone } from '../../components/ui';
import type { QuestionTopic } from '../../domain/questions/questionRules';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { t } from '../../i18n';
import { spacing } from '../../theme';

const TOPIC_TONES: Record<QuestionTopic, BadgeTone> = {
  belief: 'gold',
  prayer: 'green',
  fasting: 'plum',
  family: 'clay',
  finance: 'blue',
  other: 'neutral',
};

interface QuestionBylineProps {
  topic: QuestionTopic;
  /** ISO 8601. */
  date: string;
  /** Replaces the topic's badge. The topic is then written beside the date. */
  statusBadge?: ReactNode;
}

export function QuestionByline({
  topic,
  date,
  statusBadge,
}: QuestionBylineProps): ReactElement {
  const topicLabel = t(`questions.topics.${topic}`);
  const dateLabel = useRelativeDate(date);
  return (
    <View style={styles.byline}>
      {statusBadge ?? <Badge label={topicLabel} tone={TOPIC_TONES[topic]} />}
      <AppText variant="caption" color="textSecondary">
        {statusBadge ? `${topicLabel} · ${dateLabel}` : dateLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
