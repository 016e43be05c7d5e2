import { useEffect, useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import {
  AppText,
  Button,
  ChoiceRow,
  ListGroup,
  Notice,
  Screen,
  ScreenBody,
  ScreenHeader,
  screenStyles,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { AttachmentField } from './AttachmentField';
import { RequestTextFields } from './RequestTextFields';
import { useRequestForm } from './useRequestForm';

const DIRECTIONS = ['fr_ar', 'ar_fr'] as const;

export function RequestFormScreen({
  navigation,
  route: { params },
}: ScreenProps<'PartnerRequestForm'>): ReactElement {
  const isOnline = useIsOnline();
  const {
    form,
    isRestored,
    discardDraft,
    attachmentError,
    setAttachmentError,
    submit,
    queuedId,
  } = useRequestForm(params);
  const { isDirty, isSubmitting } = form.formState;
  const [isCopying, setIsCopying] = useState(false);
  const isTranslation = params.partner.kind === 'translation';

  // In an effect, so that the leave confirmation is already disabled.
  useEffect(() => {
    if (queuedId) navigation.replace('PartnerRequest', { id: queuedId });
  }, [navigation, queuedId]);

  return (
    <Screen
      footer={
        <Button
          icon="send"
          label={t('partners.form.submit')}
          isBusy={isSubmitting}
          isDisabled={isCopying}
          style={screenStyles.fill}
          onPress={submit}
        />
      }
    >
      <ScreenHeader
        title={t('partners.form.title')}
        subtitle={params.partner.name}
      />
      <ScreenBody keyboardDismissMode="on-drag">
        {!isOnline && (
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            message={t('partners.form.offline')}
          />
        )}
        {isRestored && (
          <Notice icon="history" message={t('outbox.draftRestored')} />
        )}
        <RequestTextFields form={form} kind={params.partner.kind} />
        <Controller
          control={form.control}
          name="attachment"
          render={({ field }) => (
            <AttachmentField
              addLabel={t(
                `partners.attachment.${isTranslation ? 'addForTranslation' : 'add'}`,
              )}
              value={field.value}
              error={attachmentError}
              isCopying={isCopying}
              onCopyingChange={setIsCopying}
              onError={setAttachmentError}
              onChange={(attachment) => {
                setAttachmentError(undefined);
                field.onChange(attachment);
              }}
            />
          )}
        />
        {isTranslation && (
          <Controller
            control={form.control}
            name="translationDirection"
            render={({ field }) => (
              <View
                role="radiogroup"
                aria-label={t('partners.direction.label')}
              >
                <ListGroup>
                  {DIRECTIONS.map((direction) => (
                    <ChoiceRow
                      key={direction}
                      role="radio"
                      title={t(`partners.direction.${direction}`)}
                      isChecked={field.value === direction}
                      onPress={() => field.onChange(direction)}
                    />
                  ))}
                </ListGroup>
              </View>
            )}
          />
        )}
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('partners.form.privacy')}
        </AppText>
      </ScreenBody>
      <LeaveConfirmation
        isEnabled={(isDirty || isRestored) && !queuedId}
        onLeave={discardDraft}
        title={t('partners.form.leave.title')}
        message={t('partners.form.leave.message')}
        confirmLabel={t('partners.form.leave.confirmLabel')}
        cancelLabel={t('partners.form.leave.cancelLabel')}
      />
    </Screen>
  );
}
