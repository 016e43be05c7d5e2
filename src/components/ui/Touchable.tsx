import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { guardDoubleTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Accepts rapid taps, as a counter or a stepper must. */
  isRepeatable?: boolean;
}

/** The base of every control: the button role, pressed feedback, and no action on the second tap of a double tap. */
export function Touchable({
  style,
  isRepeatable = false,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={guardDoubleTap(onPress, { isRepeatable })}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
