import { useState, type ReactElement } from 'react';
import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import { toWillForm, createInitialForm } from '../../domain/will/willForm';
import { useToday } from '../../hooks/usePrayerTimes';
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
  const today = useToday();
  const { record, isKnown, local, server } = useWill(user.id, codes);
  const saved = local?.status === 'readable' ? local : null;
  const editing = useWillEdit({
    userId: user.id,
    codes,
    savedForm: saved
      ? toWillForm(saved.value)
      : createInitialForm(user.displayName, today),
    receivedChangeId: record.receivedChangeId,
  });
  const [hasStarted, setHasStarted] = useState(false);
  const [isCodeRequested, setIsCodeRequested] = useState(false);
  /** Null leaves the decision to the form: a conflict does not interrupt typing. */
  const [isConflictOpen, setIsConflictOpen] = useState<boolean | null>(null);

  function confirmCode(): void {
    setIsCodeRequested(false);
    service.confirmCode().catch(handleSaveError);
  }

  function resolveConflict(choice: 'local' | 'server'): void {
    setIsConflictOpen(null);
    service.resolveConflict(choice).catch(handleSaveError);
  }

  function renderView(): ReactElement {
    if (local && local.status !== 'readable') {
      return (
        <UnreadableView
          status={local.status}
          onGiveUp={() => void service.restart().catch(handleSaveError)}
        />
      );
    }
    if (record.conflict && (isConflictOpen ?? !editing.isDirty)) {
      // The key closes a confirmation that was opened for an earlier version.
      const key = record.conflict.changeId;
      const postpone = () => setIsConflictOpen(false);
      return server && server.status !== 'readable' ? (
        <UnreadableView
          key={key}
          status={server.status}
          onGiveUp={() => resolveConflict('local')}
          onPostpone={postpone}
        />
      ) : (
        <ConflictView
          key={key}
          wills={{ local: saved?.value, server: server?.value }}
          onChoose={resolveConflict}
          onPostpone={postpone}
        />
      );
    }
    if (saved && (record.isCodePending || isCodeRequested)) {
      return <RecoveryCodeView code={saved.code} onConfirm={confirmCode} />;
    }

    const notices = (
      <WillNotices
        record={record}
        isKnown={isKnown}
        isRestored={editing.isRestored}
        onOpenConflict={() => setIsConflictOpen(true)}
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
      isUnsent: record.isUnsent,
      renderMenu: (onExport: () => void) =>
        saved && (
          <WillMenu
            onExport={onExport}
            onShowCode={() => setIsCodeRequested(true)}
            onRemoved={() => {
              editing.discard();
              setHasStarted(false);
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
