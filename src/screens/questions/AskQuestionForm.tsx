import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import uuid from 'react-native-uuid';
import { SessionExpiredNotice } from '../../components/account/SessionExpiredNotice';
import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import {
  Button,
  Notice,
  ScreenBody,
  ScreenFooter,
  screenStyles,
} from '../../components/ui';
import { MAX_OPEN_QUESTION_COUNT } from '../../domain/api/rules.generated';
import { isOpenQuestion } from '../../domain/questions/questionRules';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMyQuestions } from '../../hooks/useMyQuestions';
import { useNotificationPermissions } from '../../hooks/useNotificationPermissions';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { QuestionPayload } from '../../services/questions/createQuestionService';
import { AskFields } from './AskFields';

interface AskQuestionFormProps {
  userId: string;
  /** The outbox item to edit. */
  rejectedId?: string;
  onQueued: () => void;
}

export function AskQuestionForm({
  userId,
  rejectedId,
  onQueued,
}: AskQuestionFormProps): ReactElement {
  const { queue } = useServices().questions;
  const { permissions, requestPermission } = useNotificationPermissions();
  const isOnline = useIsOnline();
  const [rejectedItem] = useState(() =>
    queue.listItems().find((item) => item.id === rejectedId),
  );
  // One id per form, so that a double tap queues one question.
  const [id] = useState(() => rejectedItem?.id ?? uuid.v4());
  const [isQueued, setIsQueued] = useState(false);
  const { form, isRestored, discardDraft } = useDraftForm<QuestionPayload>({
    name: `question:${rejectedId ?? 'new'}`,
    hasContent: ({ text }) => text.trim() !== '',
    defaultValues: rejectedItem?.payload ?? { text: '', isPublic: false },
  });
  const { dirtyFields, errors, isSubmitting } = form.formState;
  const submit = useFormSubmit(form, {}, async (payload) => {
    await queue.enqueue(id, payload);
    discardDraft();
    setIsQueued(true);
    // The answer comes days later, as a notification.
    if (permissions?.display === 'undetermined') void requestPermission();
  });

  const openQuestions = (useMyQuestions(userId).data ?? []).filter(
    (question) => question.id !== id && isOpenQuestion(question),
  );
  const isAtLimit = openQuestions.length >= MAX_OPEN_QUESTION_COUNT;

  // Leaves after the render that disables `LeaveConfirmation`.
  const leave = useEffectEvent(onQueued);
  useEffect(() => {
    if (isQueued) leave();
  }, [isQueued]);

  return (
    <>
      <ScreenBody>
        <SessionExpiredNotice />
        {isAtLimit && (
          <Notice
            tone="warning"
            icon="timer-sand"
            message={t('questions.ask.limit', { max: MAX_OPEN_QUESTION_COUNT })}
          />
        )}
        {!isAtLimit && rejectedItem?.rejection && (
          <Notice tone="error" message={rejectedItem.rejection.message} />
        )}
        {!isAtLimit && !isOnline && (
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            message={t('questions.ask.offline')}
          />
        )}
        {isRestored && (
          <Notice icon="history" message={t('outbox.draftRestored')} />
        )}
        <AskFields control={form.control} />
        {errors.root ? (
          <Notice tone="error" message={t('common.errors.saveFailed')} />
        ) : (
          <Notice
            icon="shield-lock-outline"
            message={t('questions.ask.anonymity')}
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('questions.ask.submit')}
          icon="send-outline"
          isDisabled={isAtLimit}
          isBusy={isSubmitting}
          onPress={submit}
          style={screenStyles.fill}
        />
      </ScreenFooter>
      <LeaveConfirmation
        isEnabled={(isRestored || Boolean(dirtyFields.text)) && !isQueued}
        onLeave={discardDraft}
        title={t('questions.ask.leave.title')}
        message={t('questions.ask.leave.message')}
        confirmLabel={t('questions.ask.leave.confirm')}
        cancelLabel={t('questions.ask.leave.cancel')}
      />
    </>
  );
}
