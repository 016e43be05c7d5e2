import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import {
  AppText,
  Button,
  Screen,
  ScreenHeader,
  screenStyles,
  useReducedMotion,
} from '../../components/ui';
import {
  isFullyAnswered,
  type QuizQuestion,
  type QuizRound,
} from '../../domain/quiz/quizRound';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AnswerFeedback } from './AnswerFeedback';
import { getOptionState, OptionButton } from './OptionButton';
import { RoundProgress } from './RoundProgress';

interface QuestionStepProps {
  title: string;
  round: QuizRound;
  question: QuizQuestion;
  onAnswer: (optionIndex: number) => void;
  onNext: () => void;
}

export function QuestionStep({
  title,
  round,
  question,
  onAnswer,
  onNext,
}: QuestionStepProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const answerIndex = round.answers[round.questionIndex];
  const isAnswered = answerIndex !== undefined;
  const isComplete = isFullyAnswered(round);

  function revealFeedback(): void {
    if (!isAnswered) return;
    scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  return (
    <Screen
      footer={
        <Button
          label={t(isComplete ? 'quiz.round.showResult' : 'quiz.round.next')}
          isDisabled={!isAnswered}
          onPress={onNext}
          style={screenStyles.fill}
        />
      }
    >
      <ScreenHeader
        title={title}
        subtitle={t('quiz.round.position', {
          number: round.questionIndex + 1,
          total: round.questions.length,
        })}
      />
      <RoundProgress round={round} />
      <ScrollView
        key={question.id}
        ref={scrollViewRef}
        onContentSizeChange={revealFeedback}
        contentContainerStyle={[screenStyles.listContent, screenStyles.stack]}
      >
        <AppText role="heading" variant="title" style={styles.prompt}>
          {question.prompt}
        </AppText>
        {question.options.map((option, index) => (
          <OptionButton
            key={option}
            option={option}
            state={getOptionState(index, question.correctIndex, answerIndex)}
            onPress={() => onAnswer(index)}
          />
        ))}
        {isAnswered && (
          <AnswerFeedback question={question} answerIndex={answerIndex} />
        )}
      </ScrollView>
      <LeaveConfirmation
        isEnabled={round.answers.length > 0 && !isComplete}
        title={t('quiz.leave.title')}
        message={t('quiz.leave.message')}
        confirmLabel={t('quiz.leave.confirm')}
        cancelLabel={t('quiz.leave.cancel')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
