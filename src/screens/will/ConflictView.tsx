import type { ReactElement } from 'react';
import type { SectionChoices, Side } from '../../domain/will/mergeWills';
import { useSaveErrorHandler } from '../../hooks/useSaveErrorHandler';
import { useServices } from '../../hooks/useServices';
import type { WillState } from '../../hooks/useWill';
import { DeletionConflict } from './DeletionConflict';
import { SectionConflict } from './SectionConflict';
import { UnreadableView } from './UnreadableView';

interface ConflictViewProps {
  state: WillState;
  onResolve: () => void;
  onPostpone: () => void;
}

export function ConflictView({
  state: { record, local, server, divergedWills },
  onResolve,
  onPostpone,
}: ConflictViewProps): ReactElement {
  const { will } = useServices();
  const handleSaveError = useSaveErrorHandler();

  function chooseSide(side: Side): void {
    onResolve();
    will.resolveConflict(side).catch(handleSaveError);
  }

  function chooseSections(choices: SectionChoices): void {
    onResolve();
    will.resolveSections(choices).catch(handleSaveError);
  }

  if (server && server.status !== 'readable') {
    const giveUp = {
      outcome: 'replace',
      onConfirm: () => chooseSide('local'),
    } as const;
    return (
      <UnreadableView
        status={server.status}
        giveUp={record.local.changeId ? giveUp : undefined}
        onPostpone={onPostpone}
      />
    );
  }
  if (divergedWills) {
    return (
      <SectionConflict
        wills={divergedWills}
        onChoose={chooseSections}
        onPostpone={onPostpone}
      />
    );
  }
  return (
    <DeletionConflict
      wills={{
        local: local?.status === 'readable' ? local.value : undefined,
        server: server?.value,
      }}
      onChoose={chooseSide}
      onPostpone={onPostpone}
    />
  );
}
