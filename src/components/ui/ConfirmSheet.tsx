import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetVisibilityProps } from './Sheet';

interface ConfirmSheetProps extends SheetVisibilityProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => {
          sheetProps.onClose();
          onConfirm();
        }}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="tonal"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
