import { useState, type ReactElement } from 'react';
import { ActionSheet, ConfirmSheet, IconButton } from '../../components/ui';
import { useSaveErrorHandler } from '../../hooks/useSaveErrorHandler';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';

interface WillMenuProps {
  onExport: () => void;
  onShowCode: () => void;
  onRemoved: () => void;
}

export function WillMenu({
  onExport,
  onShowCode,
  onRemoved,
}: WillMenuProps): ReactElement {
  const { will } = useServices();
  const showToast = useToast();
  const handleSaveError = useSaveErrorHandler();
  const [openSheet, setOpenSheet] = useState<'actions' | 'removal'>();
  const closeSheet = () => setOpenSheet(undefined);

  async function removeWill(): Promise<void> {
    await will.remove();
    onRemoved();
    showToast(t('will.remove.done'));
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
          {
            label: t('will.export'),
            icon: 'file-export-outline',
            onPress: onExport,
          },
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
        message={t('will.remove.message')}
        confirmLabel={t('will.remove.confirm')}
        isVisible={openSheet === 'removal'}
        onClose={closeSheet}
        onConfirm={() => void removeWill().catch(handleSaveError)}
      />
    </>
  );
}
