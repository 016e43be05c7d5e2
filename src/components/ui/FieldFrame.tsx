import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';

/** The height of the label that a field's control covers, so that a tap there reaches the control. */
export const LABEL_OVERLAP = 22;

interface FieldFrameProps {
  label: string;
  children: ReactNode;
  isFocused?: boolean;
  isInvalid?: boolean;
  isReadOnly?: boolean;
}

/** The border and inner label that text fields and pickers share. */
export function FieldFrame({
  label,
  children,
  isFocused = false,
  isInvalid = false,
  isReadOnly = false,
}: FieldFrameProps): ReactElement {
  let accent: ColorName | undefined;
  if (isInvalid) accent = 'error';
  else if (isFocused && !isReadOnly) accent = 'primary';
  return (
    <View
      style={[
        styles.frame,
        isReadOnly && styles.readOnly,
        accent && {
          borderColor: colors[accent],
          boxShadow: `0 0 0 ${isFocused ? 1 : 0}px ${colors[accent]}`,
        },
      ]}
    >
      <AppText
        aria-hidden
        variant="caption"
        color={accent ?? 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  readOnly: {
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  label: {
    paddingTop: spacing.sm,
    paddingBottom: 2,
    paddingHorizontal: spacing.md,
  },
  control: { flexDirection: 'row', alignItems: 'flex-end' },
});
