import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import {
  AppText,
  Button,
  Card,
  ListGroup,
  ListRow,
  Notice,
} from '../../components/ui';
import { isOpenQuestion } from '../../domain/questions/questionRules';
import type { MyQuestion } from '../../hooks/useMyQuestions';
import { useServices } from '../../hooks/useServices';
import { useMarkAnswerRead } from '../../hooks/useUnreadAnswers';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AnswerCard } from './AnswerCard';
import { ConfirmedAction } from './ConfirmedAction';
import { MyQuestionByline } from './MyQuestionByline';
import { QuestionProgress } from './QuestionProgress';
import { QuestionText } from './QuestionText';

interface QuestionProps {
  question: MyQuestion;
}

function Rejection({ question }: QuestionProps): ReactElement {
  const navigation = useNavigation();
  const reason = question.rejectionReason ?? '';
  if (question.outboxStatus) {
    return (
      <>
        <Notice tone="error" message={reason} />
        <Button
          label={t('questions.mine.edit')}
          icon="pencil-outline"
          onPress={() =>
            navigation.navigate('AskQuestion', { rejectedId: question.id })
          }
        />
      </>
    );
  }
  return (
    <Card tone="gold" style={styles.rejection}>
      <AppText variant="label" color="goldText">
        {t('questions.mine.rejectionTitle')}
      </AppText>
      <AppText selectable>{reason}</AppText>
    </Card>
  );
}

function Consent({ question }: QuestionProps): ReactElement {
  const { questions } = useServices();
  const publicState = question.answer ? 'published' : 'accepted';
  const state = question.isPublic ? publicState : 'private';
  return (
    <>
      <ListGroup>
        <ListRow
          icon={question.isPublic ? 'earth' : 'lock-outline'}
          title={t(`questions.consent.${state}.title`)}
          subtitle={t(`questions.consent.${state}.subtitle`)}
        />
      </ListGroup>
      {question.isPublic && !question.outboxStatus && (
        <ConfirmedAction
          name="revoke"
          run={async () => {
            await questions.revokeConsent(question.id);
            return t('questions.actions.revoke.done');
          }}
        />
      )}
    </>
  );
}

export function MyQuestionDetail({ question }: QuestionProps): ReactElement {
  const navigation = useNavigation();
  const { questions } = useServices();
  const { id, status, outboxStatus, answer, scholarTitle, answeredAt } =
    question;

  useMarkAnswerRead(question, useIsFocused());

  async function deleteQuestion(): Promise<string | undefined> {
    const outcome = await questions.remove(id);
    // The question is shown again, and an alert has said why.
    if (outcome === 'kept') return undefined;
    if (navigation.isFocused()) navigation.goBack();
    return t(
      outcome === 'deleted'
        ? 'questions.actions.delete.done'
        : 'outbox.withdrawalPending',
    );
  }

  return (
    <>
      <MyQuestionByline question={question} />
      <QuestionText text={question.text} />
      {answer && scholarTitle && answeredAt ? (
        <AnswerCard
          answer={answer}
          scholarTitle={scholarTitle}
          answeredAt={answeredAt}
        />
      ) : null}
      {question.failureMessage && (
        <Notice
          tone="warning"
          icon="timer-sand"
          message={question.failureMessage}
        />
      )}
      {isOpenQuestion(question) && (
        <>
          <QuestionProgress question={question} />
          <NotificationPermissionNotice />
        </>
      )}
      {status === 'rejected' ? (
        <Rejection question={question} />
      ) : (
        <Consent question={question} />
      )}
      {(status === 'pending' || outboxStatus) && (
        <ConfirmedAction name="delete" run={deleteQuestion} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ rejection: { gap: spacing.xs } });
