import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';
import { Button, ConfirmSheet } from '../../components/ui';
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
import { toWillContent, isEmptyForm } from '../../domain/will/willForm';
import { useToday } from '../../hooks/usePrayerTimes';
import { useSaveErrorHandler } from '../../hooks/useSaveErrorHandler';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import { LegalNotice } from './LegalNotice';
import { SaveStatus } from './SaveStatus';
import { SectionCard } from './SectionCard';
import { useSharePdf } from './useSharePdf';
import { footerStyles, WillLayout } from './WillLayout';
import type { WillViewProps } from './WillViewProps';

export function WillEditor({
  will,
  editing,
  backupStatus,
  notices,
  renderMenu,
}: WillViewProps & { will: Will | undefined }): ReactElement {
  const showToast = useToast();
  const handleSaveError = useSaveErrorHandler();
  const { isSharing, sharePdf } = useSharePdf();
  const today = useToday();
  const { form } = editing;
  const [openSection, setOpenSection] = useState<WillSection | undefined>(
    will ? undefined : 'testator',
  );
  /** Errors appear after a refused attempt, and then follow the typing. */
  const [refusedStatus, setRefusedStatus] = useState<WillStatus>();
  const [isConfirmingLock, setIsConfirmingLock] = useState(false);
  const bodyRef = useRef<ScrollView>(null);
  const sectionToRevealRef = useRef<WillSection>(null);
  const errors = refusedStatus
    ? validateWillForm(form, refusedStatus, today)
    : {};

  function checkForm(status: WillStatus): boolean {
    const [invalidSection] = listInvalidSections(
      validateWillForm(form, status, today),
    );
    setRefusedStatus(invalidSection && status);
    Keyboard.dismiss();
    if (invalidSection) {
      if (invalidSection !== openSection)
        sectionToRevealRef.current = invalidSection;
      setOpenSection(invalidSection);
      showToast(t('will.errors.invalid'));
      return false;
    }
    if (isEmptyForm(form)) showToast(t('will.errors.empty'));
    return !isEmptyForm(form);
  }

  /** A section's offset is known only once it has opened and the previous one has closed. */
  function revealSection(section: WillSection, offset: number): void {
    if (section !== sectionToRevealRef.current) return;
    sectionToRevealRef.current = null;
    bodyRef.current?.scrollTo({ y: offset, animated: false });
  }

  function saveForm(status: WillStatus): void {
    editing
      .save(status)
      .then(() => showToast(t(`will.saved.${status}`)))
      .catch(handleSaveError);
  }

  function exportForm(): void {
    if (checkForm('draft'))
      sharePdf({ ...toWillContent(form), status: 'draft', date: null });
  }

  return (
    <>
      <WillLayout
        status="draft"
        bodyRef={bodyRef}
        action={renderMenu(exportForm)}
        footer={
          <>
            <Button
              label={t('will.lock.action')}
              icon="lock-outline"
              variant="outline"
              onPress={() => setIsConfirmingLock(checkForm('locked'))}
              style={footerStyles.button}
            />
            <Button
              label={t('common.save')}
              isBusy={isSharing}
              onPress={() => checkForm('draft') && saveForm('draft')}
              style={footerStyles.button}
            />
          </>
        }
      >
        {notices}
        {WILL_SECTIONS.map((section) => (
          <View
            key={section}
            onLayout={({ nativeEvent }) =>
              revealSection(section, nativeEvent.layout.y)
            }
          >
            <SectionCard
              section={section}
              isOpen={section === openSection}
              onToggle={() =>
                setOpenSection(section === openSection ? undefined : section)
              }
              form={form}
              errors={errors}
              onChange={editing.updateForm}
            />
          </View>
        ))}
        <LegalNotice />
        {will && !editing.isDirty && (
          <SaveStatus updatedAt={will.updatedAt} backupStatus={backupStatus} />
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
