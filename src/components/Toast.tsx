import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { radii } from '../theme';
import {
  focusedFooterStore,
  screenStyles,
  useAnnouncement,
  type FooterLayout,
} from './ui';

const TOAST_DURATION_MS = 4_000;
const TAB_BAR_HEIGHT = 72;

/** From the bottom of the safe area. */
function getBottomOffset(
  footer: FooterLayout | null,
  miniPlayerHeight: number,
): number {
  if (footer && !footer.isAboveTabBar) return footer.height;
  return TAB_BAR_HEIGHT + miniPlayerHeight + (footer?.height ?? 0);
}

export function Toast(): ReactElement {
  const { toastStore } = useServices();
  const { message, isVisible, miniPlayerHeight } = useStore(toastStore);
  const { footer } = useStore(focusedFooterStore);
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
            { bottom: getBottomOffset(footer, miniPlayerHeight) },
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
