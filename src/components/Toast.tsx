import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { radii } from '../theme';

const TOAST_DURATION_MS = 4_000;

export function Toast(): ReactElement {
  const { toastStore } = useServices();
  const { message, isVisible } = useStore(toastStore);
  return (
    <Snackbar
      key={message}
      visible={isVisible}
      duration={TOAST_DURATION_MS}
      onDismiss={() => toastStore.setState({ isVisible: false })}
      style={styles.toast}
      wrapperStyle={styles.wrapper}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: radii.button },
  // Clears the tab bar or a screen's footer, and lets taps through to what it covers.
  wrapper: { bottom: 72, pointerEvents: 'none' },
});
