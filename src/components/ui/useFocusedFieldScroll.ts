import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';
import { spacing } from '../../theme';

/** Room for a field's label above it, and for its error below. */
const FIELD_MARGIN = spacing.xxl;

function revealFocusedField(scrollView: ScrollView): void {
  const field = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView.getNativeScrollRef();
  if (!field || !viewport) return;

  viewport.measureInWindow((_x, viewportY, _width, viewportHeight) => {
    field.measureInWindow((_x, fieldY, _width, fieldHeight) => {
      const coveredHeight =
        fieldY + fieldHeight + FIELD_MARGIN - (viewportY + viewportHeight);
      // A field that is taller than the viewport keeps its top in view.
      const distance = Math.min(
        coveredHeight,
        fieldY - FIELD_MARGIN - viewportY,
      );
      if (distance <= 0) return;
      // This fails, and does nothing, for the field of another screen.
      field.measureLayout(viewport, (_left, contentY) => {
        const scrollY = contentY - (fieldY - viewportY);
        scrollView.scrollTo({ y: scrollY + distance });
      });
    });
  });
}

/** The keyboard shrinks the scroll view. iOS then leaves a focused multiline field under it. */
export function useFocusedFieldScroll(
  scrollViewRef: RefObject<ScrollView | null>,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current) revealFocusedField(scrollViewRef.current);
    });
    return () => subscription.remove();
  }, [scrollViewRef]);
}
