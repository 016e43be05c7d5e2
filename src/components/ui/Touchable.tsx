import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isDoubleTap, toTap, type Tap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Accepts rapid taps, as a counter or a stepper must. */
  isRepeatable?: boolean;
}

/** Shared by all controls: the second tap lands on whatever has replaced the first one. */
let previousTap: Tap | null = null;

/** The base of every control: the button role, pressed feedback, and no action on the second tap of a double tap. */
export function Touchable({
  style,
  isRepeatable = false,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  function handlePress(event: GestureResponderEvent): void {
    const tap = toTap(event);
    if (tap && previousTap && isDoubleTap(previousTap, tap)) return;
    previousTap = isRepeatable ? null : tap;
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
