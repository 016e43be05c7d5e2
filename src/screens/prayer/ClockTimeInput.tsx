import { useState, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import {
  isClockTimeComplete,
  parseClockTime,
} from '../../domain/time/clockTime';
import { colors, fonts, radii } from '../../theme';

const MAX_INPUT_LENGTH = 7;

interface ClockTimeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (value: string) => void;
  onFocusChange: (isFocused: boolean) => void;
  /** Called on the return key, and when the last digit of a time is typed. */
  onComplete: () => void;
  style?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

/** Takes a time in any usual notation, and shows it as `HH:mm` once it is typed. */
export function ClockTimeInput({
  label,
  value,
  isInvalid,
  onChange,
  onFocusChange,
  onComplete,
  style,
  ref,
}: ClockTimeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  function handleTextChange(text: string): void {
    const completeTime = isClockTimeComplete(text)
      ? parseClockTime(text)
      : null;
    onChange(completeTime ?? text);
    if (completeTime) onComplete();
  }

  return (
    <TextInput
      ref={ref}
      aria-label={label}
      value={isFocused ? value : (parseClockTime(value) ?? value)}
      onChangeText={handleTextChange}
      onFocus={() => handleFocusChange(true)}
      onBlur={() => handleFocusChange(false)}
      onSubmitEditing={onComplete}
      selectTextOnFocus
      inputMode="numeric"
      maxLength={MAX_INPUT_LENGTH}
      maxFontSizeMultiplier={1.1}
      placeholder="--:--"
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[
        styles.input,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    height: 48,
    padding: 0,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: 15,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: {
    borderColor: colors.error,
    backgroundColor: colors.errorTint,
    color: colors.error,
  },
});
