import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', border: 'transparent', text: 'onDark' },
  gold: { fill: 'gold', border: 'transparent', text: 'darkSurface' },
  tonal: { fill: 'primaryTint', border: 'transparent', text: 'primary' },
  outline: { fill: 'surface', border: 'primary', text: 'primary' },
  text: { fill: 'transparent', border: 'transparent', text: 'primary' },
  danger: { fill: 'error', border: 'transparent', text: 'onDark' },
  dangerTonal: { fill: 'errorTint', border: 'transparent', text: 'error' },
  onDark: { fill: 'onDarkOverlay', border: 'transparent', text: 'onDark' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Shows a spinner, and can still be pressed. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isLoading = isBusy,
  style,
}: ButtonProps): ReactElement {
  const { fill, border, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        variant === 'text' && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={20} color={colors[text]} />
      )}
      <AppText
        weight="semiBold"
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
