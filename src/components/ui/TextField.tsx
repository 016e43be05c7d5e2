import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, MIN_TOUCH_SIZE, spacing, textVariants } from '../../theme';
import { AppText } from './AppText';
import { FieldFrame, LABEL_OVERLAP } from './FieldFrame';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** Marks the field as faulty when its message is shown elsewhere. */
  isInvalid?: boolean;
  /** A control at the end of the field, such as "show password". */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  isInvalid = Boolean(error),
  action,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={style}>
      <FieldFrame
        label={label}
        isFocused={isFocused}
        isInvalid={isInvalid}
        isReadOnly={inputProps.readOnly}
      >
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          // A multiline field grows. iOS then scrolls the screen to the caret only if the field cannot scroll.
          scrollEnabled={!inputProps.multiline}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {action}
      </FieldFrame>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export function FieldMessage({
  error,
  hint,
}: Pick<TextFieldProps, 'error' | 'hint'>): ReactElement | null {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <AppText
      variant="secondary"
      color={error ? 'error' : 'textSecondary'}
      role={error ? 'alert' : undefined}
      style={styles.message}
    >
      {error || hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -LABEL_OVERLAP,
    paddingTop: LABEL_OVERLAP,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    fontFamily: textVariants.reading.fontFamily,
    fontSize: textVariants.reading.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Without the overlap, because scrolled text would pass over the label.
  multiline: {
    minHeight: 132,
    marginTop: 0,
    paddingTop: 0,
    textAlignVertical: 'top',
  },
  message: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});
