import { useState, type ReactElement } from 'react';
import {
  useListContext,
  useNotify,
  useRecordContext,
  useRefresh,
} from 'react-admin';
import { requestJson } from '../api/sendRequest';
import { PositionControls } from './PositionControls';

interface PositionFieldProps {
  /** The field that names a row in the labels of the controls. */
  titleSource?: string;
}

/**
 * Moves a row through the server's `registerMoveRoute`. Its list must be sorted by `position`,
 * and filtered by nothing but the parent.
 */
export function PositionField({
  titleSource = 'title',
}: PositionFieldProps): ReactElement | null {
  const record = useRecordContext();
  const { data, total, page, perPage, resource, isFetching } = useListContext();
  const [isMoving, setIsMoving] = useState(false);
  const notify = useNotify();
  const refresh = useRefresh();
  if (!record || !data || total === undefined) return null;

  const { id, [titleSource]: title } = record;
  const index = (page - 1) * perPage + data.findIndex((row) => row.id === id);

  async function moveRow(targetIndex: number): Promise<void> {
    // Until the list is fetched again, `index` is stale.
    if (isMoving || isFetching) return;
    setIsMoving(true);
    await requestJson('POST', `/staff/${resource}/${id}/move`, {
      targetIndex,
    }).catch((error: Error) => notify(error.message, { type: 'error' }));
    refresh();
    setIsMoving(false);
  }

  return (
    <PositionControls
      title={title}
      index={index}
      total={total}
      onMove={moveRow}
    />
  );
}
