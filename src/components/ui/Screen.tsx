import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { ScreenFooter } from './ScreenFooter';

interface ScreenProps {
  children: ReactNode;
  /** The content draws behind the status bar and applies the top inset itself. */
  isEdgeToEdge?: boolean;
  hasDarkTop?: boolean;
  /** A full-screen background, such as `PatternBackground`. */
  background?: ReactNode;
  /** Actions docked under the content and above the keyboard. */
  footer?: ReactNode;
}

/** Apart from `Screen`, which would otherwise render again whenever it is covered or uncovered. */
function FocusedStatusBar({
  isOnDark,
}: {
  isOnDark: boolean;
}): ReactElement | null {
  return useIsFocused() ? (
    <StatusBar barStyle={isOnDark ? 'light-content' : 'dark-content'} />
  ) : null;
}

/** The root of every screen: safe areas, status bar style and keyboard avoidance. */
export function Screen({
  children,
  isEdgeToEdge = false,
  hasDarkTop = false,
  background,
  footer,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingTop: isEdgeToEdge ? 0 : insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both systems need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <FocusedStatusBar isOnDark={hasDarkTop} />
      {background}
      <View style={[styles.content, padding]}>
        {children}
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
});
