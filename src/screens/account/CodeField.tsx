import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText, FieldMessage } from '../../components/ui';
import { CODE_LENGTH, extractCode } from '../../domain/account/credentials';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../theme';
import type { SignInValues } from './signInSteps';

interface CodeFieldProps {
  control: Control<SignInValues>;
  onComplete: () => void;
}

/** Six boxes under one invisible input, so that pasting and autofill work as in any field. */
export function CodeField({
  control,
  onComplete,
}: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'code',
    rules: {
      validate: (code) =>
        code.length === CODE_LENGTH || t('account.errors.codeIncomplete'),
    },
  });
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  function handleChangeText(text: string): void {
    const code = extractCode(text, value);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete();
  }

  return (
    <View>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.activeBox,
                error && styles.invalidBox,
              ]}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        {/* No `maxLength`, which cuts pasted text, and no `caretHidden`, which disables pasting on Android. */}
        <TextInput
          ref={ref}
          aria-label={t('account.fields.code')}
          value={value}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldMessage error={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  // iOS sends no touch to a view whose opacity is under 0.01.
  input: {
    ...StyleSheet.absoluteFill,
    opacity: 0.02,
    color: colors.transparent,
  },
});
