import type { ReactElement } from 'react';
import { OutboxBadge } from '../../components/OutboxBadge';
import { Badge, type BadgeTone } from '../../components/ui';
import type { MyQuestion } from '../../hooks/useMyQuestions';
import { t } from '../../i18n';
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
}: {
  question: MyQuestion;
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
    <QuestionByline topic={topic} date={createdAt} statusBadge={statusBadge} />
  );
}
