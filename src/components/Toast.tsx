import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { radii } from '../theme';
import { screenStyles, useAnnouncement } from './ui';

const TOAST_DURATION_MS = 4_000;
/** Clears the tab bar or a screen's footer. */
const BOTTOM_OFFSET = 72;

export function Toast(): ReactElement {
  const { toastStore } = useServices();
  const { message, isVisible, miniPlayerHeight } = useStore(toastStore);
  useAnnouncement(isVisible ? message : undefined);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <View style={screenStyles.fill}>
        <Snackbar
          // The announcement replaces the live region, which only Android reads.
          accessibilityLiveRegion="none"
          key={message}
          visible={isVisible}
          duration={TOAST_DURATION_MS}
          onDismiss={() => toastStore.setState({ isVisible: false })}
          style={styles.toast}
          wrapperStyle={[
            styles.wrapper,
            { bottom: BOTTOM_OFFSET + miniPlayerHeight },
          ]}
        >
          {message}
        </Snackbar>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  toast: { borderRadius: radii.button },
  // Lets taps through to what it covers.
  wrapper: { pointerEvents: 'none' },
});
