import DownIcon from '@mui/icons-material/KeyboardArrowDown';
import UpIcon from '@mui/icons-material/KeyboardArrowUp';
import { IconButton, NativeSelect, Stack } from '@mui/material';
import { useState, type ReactElement } from 'react';
import {
  useListContext,
  useNotify,
  useRecordContext,
  useRefresh,
} from 'react-admin';
import { requestJson } from '../api/sendRequest';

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
    // A click on the row opens the record.
    <Stack
      direction="row"
      sx={{ alignItems: 'center' }}
      onClick={(event) => event.stopPropagation()}
    >
      <IconButton
        size="small"
        aria-label={`Monter\u00a0: ${title}`}
        disabled={index === 0}
        onClick={() => moveRow(index - 1)}
      >
        <UpIcon />
      </IconButton>
      <IconButton
        size="small"
        aria-label={`Descendre\u00a0: ${title}`}
        disabled={index === total - 1}
        onClick={() => moveRow(index + 1)}
      >
        <DownIcon />
      </IconButton>
      <NativeSelect
        disableUnderline
        value={index}
        inputProps={{ 'aria-label': `Rang\u00a0: ${title}` }}
        onChange={({ target }) => moveRow(Number(target.value))}
        sx={{ ml: 1, fontSize: 'inherit' }}
      >
        {Array.from({ length: total }, (_, optionIndex) => (
          <option key={optionIndex} value={optionIndex}>
            {optionIndex + 1}
          </option>
        ))}
      </NativeSelect>
    </Stack>
  );
}
