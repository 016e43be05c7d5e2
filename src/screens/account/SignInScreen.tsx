import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Screen, ScreenBody, ScreenHeader } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { ConfirmResetForm, RequestResetForm } from './PasswordResetForms';
import { SignInForm } from './SignInForm';
import {
  PREVIOUS_STEPS,
  type SignInStep,
  type SignInValues,
  type StepProps,
} from './signInSteps';
import { SignUpForm, VerifyEmailForm } from './SignUpForms';
import { useCloseWithToast } from './useCloseWithToast';

const STEP_FORMS = {
  signIn: SignInForm,
  signUp: SignUpForm,
  verifyEmail: VerifyEmailForm,
  requestReset: RequestResetForm,
  confirmReset: ConfirmResetForm,
};

/** Sign-in, sign-up and password reset are one screen, so closing it returns to the caller. */
export function SignInScreen({
  navigation,
  route,
}: ScreenProps<'SignIn'>): ReactElement {
  const { session } = useServices();
  const { user } = useSession();
  const closeWithToast = useCloseWithToast();
  const isCompleteRef = useRef(false);
  const [step, setStep] = useState<SignInStep>(
    route.params?.step === 'signUp' ? 'signUp' : 'signIn',
  );
  const form = useForm<SignInValues>({
    // Otherwise, once a step is submitted, the next one shows errors from its first keystroke.
    reValidateMode: 'onSubmit',
    defaultValues: {
      displayName: '',
      email: user?.email ?? '',
      password: '',
      newPassword: '',
      code: '',
    },
  });
  const previousStep = PREVIOUS_STEPS[step];
  const StepForm = STEP_FORMS[step];

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          if (type === 'change') form.clearErrors(name as keyof SignInValues);
        },
      }),
    [form],
  );

  function openStep(nextStep: SignInStep): void {
    form.setValue('code', '');
    form.clearErrors();
    setStep(nextStep);
  }

  const completeSignIn: StepProps['completeSignIn'] = async (response) => {
    await session.startSession(response);
    isCompleteRef.current = true;
    closeWithToast(
      t('account.signIn.done', { name: response.user.displayName }),
    );
  };

  usePreventRemove(previousStep !== undefined, ({ data }) => {
    if (previousStep && !isCompleteRef.current) openStep(previousStep);
    else navigation.dispatch(data.action);
  });

  return (
    <Screen>
      <ScreenHeader backIcon={previousStep ? 'chevron-left' : 'close'} />
      <ScreenBody key={step}>
        <StepForm
          form={form}
          openStep={openStep}
          completeSignIn={completeSignIn}
        />
      </ScreenBody>
    </Screen>
  );
}
