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
import { useServices } from '../../hooks/useServices';
import { colors, spacing } from '../../theme';

/** Actions docked under a screen's content. It reports its height, so that a toast shows above it. */
export function ScreenFooter({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { toastStore } = useServices();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      toastStore.setState({ footer: { height, isAboveTabBar } });
      return () => toastStore.setState({ footer: null });
    }, [height, isAboveTabBar, toastStore]),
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
