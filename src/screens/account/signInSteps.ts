import type { UseFormReturn } from 'react-hook-form';
import type { Schemas } from '../../domain/api/schemas';

export type SignInStep =
  'signIn' | 'signUp' | 'verifyEmail' | 'requestReset' | 'confirmReset';

/** One form spans the steps, so that typed text survives them and no password enters the navigation state. */
export interface SignInValues {
  displayName: string;
  email: string;
  password: string;
  newPassword: string;
  code: string;
}

export interface StepProps {
  form: UseFormReturn<SignInValues>;
  openStep: (step: SignInStep) => void;
  completeSignIn: (session: Schemas['Session']) => Promise<void>;
}

/** Where Back leads. The other steps close the screen. */
export const PREVIOUS_STEPS: Partial<Record<SignInStep, SignInStep>> = {
  verifyEmail: 'signUp',
  requestReset: 'signIn',
  confirmReset: 'requestReset',
};

export function toSignUpBody(values: SignInValues): {
  displayName: string;
  email: string;
  password: string;
} {
  const { displayName, email, newPassword } = values;
  return { displayName, email, password: newPassword };
}
