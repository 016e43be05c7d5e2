import { useNavigation } from '@react-navigation/native';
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
import { isOpenQuestion, type MyQuestion } from '../../hooks/useMyQuestions';
import { useServices } from '../../hooks/useServices';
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
          run={() => questions.revokeConsent(question.id)}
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

  async function deleteQuestion(): Promise<void> {
    await (outboxStatus ? questions.queue.discard(id) : questions.withdraw(id));
    if (navigation.isFocused()) navigation.goBack();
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
