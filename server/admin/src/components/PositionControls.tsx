import DownIcon from '@mui/icons-material/KeyboardArrowDown';
import UpIcon from '@mui/icons-material/KeyboardArrowUp';
import { IconButton, NativeSelect, Stack } from '@mui/material';
import type { ReactElement } from 'react';

interface PositionControlsProps {
  /** Names the row in the labels of the controls. */
  title: string;
  index: number;
  total: number;
  onMove: (targetIndex: number) => void;
}

export function PositionControls({
  title,
  index,
  total,
  onMove,
}: PositionControlsProps): ReactElement {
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
        onClick={() => onMove(index - 1)}
      >
        <UpIcon />
      </IconButton>
      <IconButton
        size="small"
        aria-label={`Descendre\u00a0: ${title}`}
        disabled={index === total - 1}
        onClick={() => onMove(index + 1)}
      >
        <DownIcon />
      </IconButton>
      <NativeSelect
        disableUnderline
        value={index}
        inputProps={{ 'aria-label': `Rang\u00a0: ${title}` }}
        onChange={({ target }) => onMove(Number(target.value))}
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
