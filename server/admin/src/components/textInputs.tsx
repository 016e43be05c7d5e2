import type { ReactElement } from 'react';
import { required, TextInput, type TextInputProps } from 'react-admin';
import { ARABIC_STYLE } from '../theme';

export function RequiredInput(props: TextInputProps): ReactElement {
  return <TextInput validate={required()} {...props} />;
}

export function ArabicInput(props: TextInputProps): ReactElement {
  return (
    <RequiredInput
      slotProps={{ htmlInput: { dir: 'rtl', lang: 'ar', style: ARABIC_STYLE } }}
      {...props}
    />
  );
}
