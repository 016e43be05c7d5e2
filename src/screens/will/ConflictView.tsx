import { useState, type ReactElement } from 'react';
import {
  AppText,
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  screenStyles,
  SegmentedControl,
} from '../../components/ui';
import type { Will } from '../../domain/will/will';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/formatDate';
import { WillDocument } from './WillDocument';
import { WillLayout } from './WillLayout';

const SIDES = ['local', 'server'] as const;

type Side = (typeof SIDES)[number];

interface ConflictViewProps {
  /** Undefined for a side that deleted the will. */
  wills: Record<Side, Will | undefined>;
  onChoose: (side: Side) => void;
  onPostpone: () => void;
}

export function ConflictView({
  wills,
  onChoose,
  onPostpone,
}: ConflictViewProps): ReactElement {
  const [side, setSide] = useState<Side>('local');
  const [isConfirming, setIsConfirming] = useState(false);
  const will = wills[side];
  return (
    <>
      <WillLayout
        footer={
          <>
            <Button
              label={t('will.conflict.later')}
              variant="outline"
              onPress={onPostpone}
            />
            <Button
              label={t(`will.conflict.${will ? 'keep' : 'keepDeletion'}`)}
              onPress={() => setIsConfirming(true)}
              style={screenStyles.fill}
            />
          </>
        }
      >
        <Card tone="gold">
          <AppText role="heading" variant="heading">
            {t('will.conflict.title')}
          </AppText>
          <AppText variant="secondary">{t('will.conflict.message')}</AppText>
        </Card>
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
              {t(`will.conflict.savedAt.${will.status}`, {
                date: formatDate(new Date(will.updatedAt)),
                time: formatDate(new Date(will.updatedAt), 'HH:mm'),
              })}
            </AppText>
            <WillDocument
              will={will}
              comparedWill={wills[side === 'local' ? 'server' : 'local']}
            />
          </>
        ) : (
          <EmptyState
            icon="trash-can-outline"
            title={t('will.remove.done')}
            message={t(`will.conflict.deleted.${side}`)}
          />
        )}
      </WillLayout>
      <ConfirmSheet
        isDestructive
        title={t('will.conflict.confirmTitle')}
        message={t(`will.conflict.confirmMessage.${will ? side : 'deletion'}`)}
        confirmLabel={t('will.conflict.confirm')}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => onChoose(side)}
      />
    </>
  );
}
