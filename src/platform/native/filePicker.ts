import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { FilePicker, PickedFile } from '../filePicker';

// iOS filters by uniform type identifier, and Android by MIME type.
const IMAGE_TYPES =
  Platform.OS === 'ios'
    ? ['public.jpeg', 'public.png']
    : ['image/jpeg', 'image/png'];

async function pickDocument(): Promise<PickedFile | null> {
  try {
    const [file] = await pick({ type: [types.pdf, ...IMAGE_TYPES] });
    const { uri, name, type, size } = file;
    return { uri, name, mimeType: type, sizeBytes: size };
  } catch (error) {
    const isCancelled =
      isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    if (isCancelled) return null;
    throw error;
  }
}

async function pickPhoto(): Promise<PickedFile | null> {
  // With `maxWidth` or a `quality` below 1, Android would skip its conversion of HEIC to JPEG.
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new Error(`Photo picker failed with ${errorCode}: ${errorMessage}`);
  }
  const { uri, type = null, fileSize = null } = assets?.[0] ?? {};
  // iOS names the file with a random UUID, which would mean nothing to the user.
  return uri ? { uri, name: null, mimeType: type, sizeBytes: fileSize } : null;
}

export function createNativeFilePicker(): FilePicker {
  return { pickDocument, pickPhoto };
}
