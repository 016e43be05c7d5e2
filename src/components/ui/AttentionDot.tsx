import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../theme';

/** Marks a tab that holds something to read. The tab's label must say what. */
export function AttentionDot({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return <View style={[styles.dot, style]} />;
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: 5, backgroundColor: colors.error },
});
