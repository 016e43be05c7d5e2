import type { ReactElement } from 'react';
import { Notice } from '../../components/ui';
import { getBackupStatus } from '../../domain/will/willRecord';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { WillState } from '../../hooks/useWill';
import { t } from '../../i18n';

interface WillNoticesProps {
  state: WillState;
  isRestored: boolean;
  onOpenConflict: () => void;
  onShowCode: () => void;
}

function getSyncMessage(
  { record, isKnown }: WillState,
  isOnline: boolean,
): string | undefined {
  if (!isKnown) return t('will.introduction.unchecked');
  if (getBackupStatus(record) !== 'unsent') return undefined;
  if (!record.local.envelope) return t('will.remove.unsent');
  return isOnline ? undefined : t('will.offline');
}

export function WillNotices({
  state,
  isRestored,
  onOpenConflict,
  onShowCode,
}: WillNoticesProps): ReactElement {
  const { record, local, server } = state;
  const syncMessage = getSyncMessage(state, useIsOnline());
  const needsCode = server?.status === 'codeMissing';
  return (
    <>
      {record.conflict && (
        <Notice
          tone="warning"
          message={t(
            needsCode ? 'will.codeEntry.notice' : 'will.conflict.notice',
          )}
          action={{
            label: t(
              needsCode
                ? 'will.codeEntry.noticeAction'
                : 'will.conflict.compare',
            ),
            onPress: onOpenConflict,
          }}
        />
      )}
      {local && record.isCodePending && (
        <Notice
          tone="warning"
          icon="key-outline"
          message={t('will.code.pending')}
          action={{ label: t('will.code.pendingAction'), onPress: onShowCode }}
        />
      )}
      {syncMessage && (
        <Notice tone="warning" icon="cloud-off-outline" message={syncMessage} />
      )}
      {isRestored && <Notice icon="history" message={t('will.restored')} />}
    </>
  );
}
