import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, ConfirmSheet, screenStyles } from '../../components/ui';
import {
  listInvalidSections,
  validateWillForm,
} from '../../domain/will/validateWillForm';
import {
  WILL_SECTIONS,
  type Will,
  type WillSection,
  type WillStatus,
} from '../../domain/will/will';
import { convertToContent, isEmptyForm } from '../../domain/will/willForm';
import { useToast } from '../../hooks/useToast';
import { useSaveErrorHandler } from '../../hooks/useWill';
import { LegalNotice } from './LegalNotice';
import { SaveStatus } from './SaveStatus';
import { SectionCard } from './SectionCard';
import { useSharePdf } from './useSharePdf';
import { WillLayout } from './WillLayout';
import type { WillViewProps } from './WillViewProps';

export function WillEditor({
  will,
  editing,
  isUnsent,
  notices,
  renderMenu,
}: WillViewProps & { will: Will | undefined }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const handleSaveError = useSaveErrorHandler();
  const { isSharing, sharePdf } = useSharePdf();
  const { form } = editing;
  const [openSection, setOpenSection] = useState<WillSection | undefined>(
    will ? undefined : 'testator',
  );
  /** Errors appear after a refused attempt, and then follow the typing. */
  const [refusedStatus, setRefusedStatus] = useState<WillStatus>();
  const [isConfirmingLock, setIsConfirmingLock] = useState(false);
  const errors = refusedStatus ? validateWillForm(form, refusedStatus) : {};

  function checkForm(status: WillStatus): boolean {
    const [invalidSection] = listInvalidSections(
      validateWillForm(form, status),
    );
    setRefusedStatus(invalidSection && status);
    Keyboard.dismiss();
    if (invalidSection) {
      setOpenSection(invalidSection);
      showToast(t('will.errors.invalid'));
      return false;
    }
    if (isEmptyForm(form)) showToast(t('will.errors.empty'));
    return !isEmptyForm(form);
  }

  function saveForm(status: WillStatus): void {
    editing
      .save(status)
      .then(() => showToast(t(`will.saved.${status}`)))
      .catch(handleSaveError);
  }

  function exportForm(): void {
    if (checkForm('draft'))
      sharePdf({ ...convertToContent(form), status: 'draft' });
  }

  return (
    <>
      <WillLayout
        status="draft"
        action={renderMenu(exportForm)}
        footer={
          <>
            <Button
              label={t('will.lock.action')}
              icon="lock-outline"
              variant="outline"
              onPress={() => setIsConfirmingLock(checkForm('locked'))}
              style={screenStyles.fill}
            />
            <Button
              label={t('common.save')}
              isBusy={isSharing}
              onPress={() => checkForm('draft') && saveForm('draft')}
              style={screenStyles.fill}
            />
          </>
        }
      >
        {notices}
        {WILL_SECTIONS.map((section) => (
          <SectionCard
            key={section}
            section={section}
            isOpen={section === openSection}
            onToggle={() =>
              setOpenSection(section === openSection ? undefined : section)
            }
            form={form}
            errors={errors}
            onChange={editing.updateForm}
          />
        ))}
        <LegalNotice />
        {will && !editing.isDirty && (
          <SaveStatus updatedAt={will.updatedAt} isUnsent={isUnsent} />
        )}
      </WillLayout>
      <ConfirmSheet
        title={t('will.lock.title')}
        message={t('will.lock.message')}
        confirmLabel={t('will.lock.action')}
        isVisible={isConfirmingLock}
        onClose={() => setIsConfirmingLock(false)}
        onConfirm={() => checkForm('locked') && saveForm('locked')}
      />
    </>
  );
}
