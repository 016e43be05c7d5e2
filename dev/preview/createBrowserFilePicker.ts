import type { FilePicker, PickedFile } from '../../src/platform/filePicker';

async function pickFile(accept: string): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || null,
    sizeBytes: file.size,
  };
}

export function createBrowserFilePicker(): FilePicker {
  return {
    pickDocument: () => pickFile('application/pdf,image/jpeg,image/png'),
    pickPhoto: () => pickFile('image/jpeg,image/png'),
  };
}
