import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../../theme';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';

export const screenStyles = StyleSheet.create({
  /** For the `contentContainerStyle` of a virtualized list. */
  listContent: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  /** For controls fixed between the header and a list, or for a list's header. */
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  stack: { gap: spacing.md },
  fill: { flex: 1 },
});

/** The scrolling content of a screen, with the screen's padding and the gap between cards. */
export function ScreenBody({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  useFocusedFieldScroll(scrollViewRef);
  return (
    <ScrollView
      ref={ref ?? scrollViewRef}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[
        screenStyles.listContent,
        screenStyles.stack,
        props.contentContainerStyle,
      ]}
    />
  );
}
