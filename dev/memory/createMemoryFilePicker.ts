import type { FilePicker, PickedFile } from '../../src/platform/filePicker';

export interface MemoryFilePicker extends FilePicker {
  /** What the user chooses in either picker. Null cancels. */
  selection: PickedFile | null;
}

export function createMemoryFilePicker(): MemoryFilePicker {
  const picker: MemoryFilePicker = {
    selection: null,
    pickDocument: async () => picker.selection,
    pickPhoto: async () => picker.selection,
  };
  return picker;
}
