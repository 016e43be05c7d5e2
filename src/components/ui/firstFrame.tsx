import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { useIsFirstRender } from './useIsFirstRender';

const IsFirstFrameContext = createContext(false);

interface ParentProps {
  children: ReactNode;
}

/** `Screen` holds one. Heavy content that mounts later than its screen takes another. */
export function FirstFrameProvider({ children }: ParentProps): ReactElement {
  return (
    <IsFirstFrameContext value={useIsFirstRender()}>
      {children}
    </IsFirstFrameContext>
  );
}

/**
 * Leaves `children` out of the screen's first frame, so that its transition starts sooner. Later
 * mounts, such as a row scrolled into view, are not delayed. No text may move when they appear.
 */
export function AfterFirstFrame({
  children,
  placeholder = null,
}: ParentProps & { placeholder?: ReactNode }): ReactNode {
  return use(IsFirstFrameContext) ? placeholder : children;
}

/** `AfterFirstFrame` for an icon button that each row of a list repeats. */
export function DeferredButton({ children }: ParentProps): ReactElement {
  return (
    <AfterFirstFrame placeholder={<View style={styles.button} />}>
      {children}
    </AfterFirstFrame>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
