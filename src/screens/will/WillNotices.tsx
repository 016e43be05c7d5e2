import type { ReactElement } from 'react';
import { Notice } from '../../components/ui';
import type { WillRecord } from '../../domain/will/willRecord';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';

interface WillNoticesProps {
  record: WillRecord;
  isKnown: boolean;
  isRestored: boolean;
  onOpenConflict: () => void;
}

export function WillNotices({
  record,
  isKnown,
  isRestored,
  onOpenConflict,
}: WillNoticesProps): ReactElement {
  const isOnline = useIsOnline();
  const isWaiting = !isOnline && record.isUnsent && !!record.local.envelope;
  return (
    <>
      {record.conflict && (
        <Notice
          tone="warning"
          message={t('will.conflict.notice')}
          action={{
            label: t('will.conflict.compare'),
            onPress: onOpenConflict,
          }}
        />
      )}
      {(isWaiting || !isKnown) && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={t(isKnown ? 'will.offline' : 'will.introduction.unchecked')}
        />
      )}
      {isRestored && <Notice icon="history" message={t('will.restored')} />}
    </>
  );
}
