import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { fill: 'surface', border: 'border', icon: 'text' },
  plain: { fill: 'transparent', border: 'transparent', icon: 'textSecondary' },
  primary: { fill: 'primary', border: 'transparent', icon: 'onDark' },
  gold: { fill: 'gold', border: 'transparent', icon: 'darkSurface' },
  onDark: { fill: 'onDarkOverlay', border: 'transparent', icon: 'onDark' },
  onImage: { fill: 'scrim', border: 'transparent', icon: 'onDark' },
} as const;

export type IconButtonVariant = keyof typeof VARIANTS;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  /** Overrides the variant's icon colour. */
  color?: ColorName;
  size?: number;
  iconSize?: number;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  /** Shows a spinner in place of the icon, and can still be pressed. */
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = VARIANTS[variant].icon,
  size = MIN_TOUCH_SIZE,
  iconSize = size / 2,
  isDisabled = false,
  isRepeatable,
  isLoading = false,
}: IconButtonProps): ReactElement {
  const { fill, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2 },
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator
          aria-hidden
          size={iconSize > 32 ? 'large' : 'small'}
          color={colors[color]}
        />
      ) : (
        <Icon name={icon} size={iconSize} color={colors[color]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  disabled: { opacity: 0.35 },
});
