import { useState, type ReactElement } from 'react';
import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import { createInitialForm, toWillForm } from '../../domain/will/willForm';
import { getBackupStatus } from '../../domain/will/willRecord';
import { useSaveErrorHandler } from '../../hooks/useSaveErrorHandler';
import { useServices } from '../../hooks/useServices';
import { useWill } from '../../hooks/useWill';
import { t } from '../../i18n';
import type { SessionUser } from '../../store/sessionStore';
import { ConflictView } from './ConflictView';
import { IntroductionView } from './IntroductionView';
import { LockedView } from './LockedView';
import { RecoveryCodeView } from './RecoveryCodeView';
import { UnreadableView } from './UnreadableView';
import { useWillEdit } from './useWillEdit';
import { WillEditor } from './WillEditor';
import { WillMenu } from './WillMenu';
import { WillNotices } from './WillNotices';

interface MemberWillProps {
  user: SessionUser;
  codes: string[];
}

/** Chooses the view. The unsaved edit lives here, so that it outlasts every change of view. */
export function MemberWill({ user, codes }: MemberWillProps): ReactElement {
  const { will: service } = useServices();
  const handleSaveError = useSaveErrorHandler();
  const state = useWill(user.id, codes);
  const { record, local } = state;
  const saved = local?.status === 'readable' ? local : null;
  const [hasStarted, setHasStarted] = useState(false);
  /** `ifPending` follows each save, so that the code is asked for until it is confirmed. */
  const [codeRequest, setCodeRequest] = useState<'always' | 'ifPending'>();
  /** Null leaves the decision to the form: a conflict does not interrupt typing. */
  const [isConflictOpen, setIsConflictOpen] = useState<boolean | null>(null);
  const editing = useWillEdit({
    userId: user.id,
    codes,
    savedForm: saved
      ? toWillForm(saved.value)
      : createInitialForm(user.displayName),
    record,
    onSaved() {
      setCodeRequest('ifPending');
      setIsConflictOpen(null);
    },
  });

  function renderView(): ReactElement {
    if (local && local.status !== 'readable') {
      const isOnServer = !record.isUnsent && !record.conflict;
      return (
        <UnreadableView
          status={local.status}
          giveUp={{
            outcome: isOnServer ? 'restart' : 'erase',
            onConfirm: () => void service.restart().catch(handleSaveError),
          }}
        />
      );
    }
    const hasOwnVersion = record.local.changeId !== null;
    if (
      record.conflict &&
      (isConflictOpen ?? (hasOwnVersion && !editing.isDirty))
    ) {
      return (
        <ConflictView
          // The key drops the choices that were made for an earlier version.
          key={record.conflict.changeId}
          state={state}
          onResolve={() => setIsConflictOpen(null)}
          onPostpone={() => setIsConflictOpen(false)}
        />
      );
    }
    if (
      saved &&
      (codeRequest === 'always' || (codeRequest && record.isCodePending))
    ) {
      return (
        <RecoveryCodeView
          code={saved.code}
          isPending={record.isCodePending}
          onClose={() => setCodeRequest(undefined)}
        />
      );
    }

    const notices = (
      <WillNotices
        state={state}
        isRestored={editing.isRestored}
        onOpenConflict={() => setIsConflictOpen(true)}
        onShowCode={() => setCodeRequest('always')}
      />
    );
    if (!saved && !editing.isDirty && !hasStarted) {
      return (
        <IntroductionView
          notices={notices}
          onStart={() => setHasStarted(true)}
        />
      );
    }
    const viewProps = {
      notices,
      backupStatus: getBackupStatus(record),
      renderMenu: (onExport?: () => void) =>
        saved && (
          <WillMenu
            hasConflict={!!record.conflict?.envelope}
            onExport={onExport}
            onShowCode={() => setCodeRequest('always')}
            onRemove={() => {
              editing.discard();
              setHasStarted(false);
              setIsConflictOpen(null);
            }}
          />
        ),
      editing,
    };
    return saved?.value.status === 'locked' && !editing.isDirty ? (
      <LockedView {...viewProps} will={saved.value} />
    ) : (
      <WillEditor {...viewProps} will={saved?.value} />
    );
  }

  return (
    <>
      {renderView()}
      <LeaveConfirmation
        isEnabled={editing.isDirty}
        title={t('will.leave.title')}
        message={t('will.leave.message')}
        confirmLabel={t('will.leave.confirm')}
        cancelLabel={t('will.leave.cancel')}
        onLeave={editing.discard}
      />
    </>
  );
}
