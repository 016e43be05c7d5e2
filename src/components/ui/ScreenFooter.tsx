import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import {
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand';
import { colors, spacing } from '../../theme';

export interface FooterLayout {
  height: number;
  isAboveTabBar: boolean;
}

/** The footer of the focused screen, which a toast must not cover. */
export const focusedFooterStore = createStore<{ footer: FooterLayout | null }>(
  () => ({ footer: null }),
);

/** Actions docked under a screen's content. */
export function ScreenFooter({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      focusedFooterStore.setState({ footer: { height, isAboveTabBar } });
      return () => focusedFooterStore.setState({ footer: null });
    }, [height, isAboveTabBar]),
  );

  return (
    <View
      style={styles.footer}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
