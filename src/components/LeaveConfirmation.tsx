import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ui';

interface LeaveConfirmationProps {
  isEnabled: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Called when the user confirms, before the screen closes. */
  onLeave?: () => void;
}

/** Asks before the header's button, Android's Back or a swipe closes the screen. */
export function LeaveConfirmation({
  isEnabled,
  onLeave,
  ...texts
}: LeaveConfirmationProps): ReactElement {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({ data }) => setPendingAction(data.action));
  return (
    <ConfirmSheet
      {...texts}
      isDestructive
      isVisible={pendingAction !== undefined}
      onClose={() => setPendingAction(undefined)}
      onConfirm={() => {
        onLeave?.();
        if (pendingAction) navigation.dispatch(pendingAction);
      }}
    />
  );
}
