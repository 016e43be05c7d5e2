import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native/pure';

// The first render of a file also compiles the screens that it opens.
configure({ asyncUtilTimeout: 10_000 });

// Queries notify their observers from a timer, outside any `act` of the test.
notifyManager.setNotifyFunction((notify) => act(notify));

// These library components update themselves from timers that a test cannot wrap in `act`.
const SELF_UPDATING_COMPONENTS =
  /^(BottomTabView|Animated\(|ForwardRef\(FlashList|VirtualizedList|ReactNativeModal|Snackbar)/;
const logError = console.error;
console.error = (...values: unknown[]) => {
  const isLibraryActWarning =
    String(values[0]).includes('not wrapped in act') &&
    SELF_UPDATING_COMPONENTS.test(String(values[1]));
  if (!isLibraryActWarning) logError(...values);
};
