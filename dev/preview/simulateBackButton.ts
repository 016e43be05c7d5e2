import { BackHandler } from 'react-native';

/**
 * react-native-web's BackHandler only logs an error. This gives it Android's behaviour,
 * and returns the function that presses the button.
 */
export function simulateBackButton(): () => void {
  let handlers: (() => unknown)[] = [];
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers = [handler as () => unknown, ...handlers];
    return {
      remove() {
        handlers = handlers.filter((other) => other !== handler);
      },
    };
  };
  return () => void handlers.some((handler) => handler());
}
