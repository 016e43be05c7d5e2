import { useState, type ReactElement } from 'react';
import { AppText, EmptyState, SegmentedControl } from '../../components/ui';
import { SIDES, type Side } from '../../domain/will/mergeWills';
import type { Will } from '../../domain/will/will';
import { t } from '../../i18n';
import { formatSaveTime } from '../../i18n/formatWill';
import { ConflictLayout } from './ConflictLayout';
import { WillDocument } from './WillDocument';

interface DeletionConflictProps {
  /** Undefined for the side that deleted the will. */
  wills: Record<Side, Will | undefined>;
  onChoose: (side: Side) => void;
  onPostpone: () => void;
}

export function DeletionConflict({
  wills,
  onChoose,
  onPostpone,
}: DeletionConflictProps): ReactElement {
  const [side, setSide] = useState<Side>(wills.local ? 'local' : 'server');
  const will = wills[side];
  return (
    <ConflictLayout
      message={t(
        `will.conflict.deletionMessage.${wills.local ? 'server' : 'local'}`,
      )}
      keepLabel={t(`will.conflict.${will ? 'keep' : 'keepDeletion'}`)}
      confirmMessage={t(
        `will.conflict.confirmMessage.${will ? 'will' : 'deletion'}`,
      )}
      onConfirm={() => onChoose(side)}
      onPostpone={onPostpone}
    >
      <SegmentedControl
        label={t('will.conflict.label')}
        options={SIDES.map((value) => ({
          value,
          label: t(`will.conflict.${value}`),
        }))}
        value={side}
        onChange={setSide}
      />
      {will ? (
        <>
          <AppText variant="secondary" color="textSecondary" align="center">
            {formatSaveTime(will)}
          </AppText>
          <WillDocument will={will} />
        </>
      ) : (
        <EmptyState
          icon="trash-can-outline"
          title={t('will.remove.done')}
          message={t(`will.conflict.deleted.${side}`)}
        />
      )}
    </ConflictLayout>
  );
}
