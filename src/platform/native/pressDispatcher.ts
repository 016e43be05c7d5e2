import type { Notifications } from '../notifications';

export interface PressDispatcher {
  dispatch(pressId: string, link: string): void;
  subscribe: Notifications['onPress'];
}

/**
 * The library can report one tap twice (as an event and as the initial
 * notification), and before the navigator has subscribed. This delivers each
 * tap once, and holds the latest one until there is a listener.
 */
export function createPressDispatcher(): PressDispatcher {
  const listeners = new Set<(link: string) => void>();
  const dispatchedPressIds = new Set<string>();
  let pendingLink: string | null = null;

  return {
    dispatch(pressId, link) {
      if (dispatchedPressIds.has(pressId)) return;
      dispatchedPressIds.add(pressId);

      if (listeners.size === 0) pendingLink = link;
      listeners.forEach((listener) => listener(link));
    },

    subscribe(listener) {
      listeners.add(listener);
      if (pendingLink !== null) {
        const link = pendingLink;
        pendingLink = null;
        listener(link);
      }
      return () => listeners.delete(listener);
    },
  };
}
