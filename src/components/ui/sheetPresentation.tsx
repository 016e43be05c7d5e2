import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

/**
 * An iOS view controller presents one modal at a time. A second one never appears, and its
 * empty host view then takes every touch. The app is one presenter, and each open sheet another.
 */
type Presenter = StoreApi<{ sheetId: string | null }>;

function createPresenter(): Presenter {
  return createStore(() => ({ sheetId: null as string | null }));
}

const PresenterContext = createContext(createPresenter());

export function useCanPresent(id: string): boolean {
  return useStore(
    use(PresenterContext),
    ({ sheetId }) => sheetId === null || sheetId === id,
  );
}

/** A sheet cannot avoid a keyboard that was open before it. Render this before any `autoFocus` field. */
function KeyboardDismissal(): null {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

interface PresentedSheetProps {
  id: string;
  onDismissed?: () => void;
  children: ReactNode;
}

/**
 * The content of a sheet's modal. React Native unmounts it once the native dismissal has ended,
 * whereas react-native-modal calls `onModalHide` before the dismissal starts.
 */
export function PresentedSheet({
  id,
  onDismissed,
  children,
}: PresentedSheetProps): ReactElement {
  const presenter = use(PresenterContext);
  const [nestedPresenter] = useState(createPresenter);
  const handleDismissal = useEffectEvent(() => onDismissed?.());

  useEffect(() => {
    presenter.setState({ sheetId: id });
    return () => {
      if (presenter.getState().sheetId === id) {
        presenter.setState({ sheetId: null });
      }
      handleDismissal();
    };
  }, [id, presenter]);

  return (
    <PresenterContext value={nestedPresenter}>
      <KeyboardDismissal />
      {children}
    </PresenterContext>
  );
}
