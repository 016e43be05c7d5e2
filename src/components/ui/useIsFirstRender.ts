import { useDeferredValue } from 'react';

/**
 * True until the component's first frame, after which React renders it again in the background.
 * A screen that is not virtualized uses it to postpone the content below its viewport.
 */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
