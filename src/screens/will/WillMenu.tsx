import { useState, type ReactElement } from 'react';
import { ActionSheet, ConfirmSheet, IconButton } from '../../components/ui';
import { useSaveErrorHandler } from '../../hooks/useSaveErrorHandler';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';

interface WillMenuProps {
  hasConflict: boolean;
  /** Omitted when the screen has its own button. */
  onExport?: () => void;
  onShowCode: () => void;
  onRemove: () => void;
}

export function WillMenu({
  hasConflict,
  onExport,
  onShowCode,
  onRemove,
}: WillMenuProps): ReactElement {
  const { will } = useServices();
  const showToast = useToast();
  const handleSaveError = useSaveErrorHandler();
  const [openSheet, setOpenSheet] = useState<'actions' | 'removal'>();
  const closeSheet = () => setOpenSheet(undefined);

  async function removeWill(): Promise<void> {
    onRemove();
    // Otherwise the screen shows the unsent deletion, or the conflict that it met.
    if ((await will.remove()) === 'backedUp') showToast(t('will.remove.done'));
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('will.menu')}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        title={t('will.title')}
        isVisible={openSheet === 'actions'}
        onClose={closeSheet}
        actions={[
          ...(onExport
            ? [
                {
                  label: t('will.export'),
                  icon: 'file-export-outline',
                  onPress: onExport,
                } as const,
              ]
            : []),
          {
            label: t('will.code.show'),
            icon: 'key-outline',
            onPress: onShowCode,
          },
          {
            label: t('will.remove.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('removal'),
          },
        ]}
      />
      <ConfirmSheet
        isDestructive
        title={t('will.remove.title')}
        message={t(
          `will.remove.${hasConflict ? 'conflictMessage' : 'message'}`,
        )}
        confirmLabel={t('will.remove.confirm')}
        isVisible={openSheet === 'removal'}
        onClose={closeSheet}
        onConfirm={() => void removeWill().catch(handleSaveError)}
      />
    </>
  );
}
