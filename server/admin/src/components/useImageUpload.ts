import { useRef, useState, type InputHTMLAttributes } from 'react';
import type { Schemas } from '../api/client';
import { uploadFile } from '../api/uploadFile';

interface ImageUpload {
  /** The props of a hidden file input that uploads the chosen image. */
  inputProps: InputHTMLAttributes<HTMLInputElement>;
  isUploading: boolean;
  errorMessage: string | null;
  /** A field validator that fails during an upload, so that no form is saved without its image. */
  validateFinished: () => string | undefined;
}

export function useImageUpload(
  onUploaded: (image: Schemas['UploadedImage']) => void,
): ImageUpload {
  const [isUploading, setIsUploading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // The form validates the new value before the next render.
  const isUploadingRef = useRef(false);

  async function uploadChosenFile(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    if (!file) return;
    setIsUploading(true);
    setErrorMessage(null);
    isUploadingRef.current = true;
    await uploadFile('/staff/media/images', file)
      .finally(() => {
        isUploadingRef.current = false;
      })
      .then(onUploaded, (error: Error) => setErrorMessage(error.message));
    setIsUploading(false);
    // Choosing the same file again must fire `change`.
    input.value = '';
  }

  return {
    inputProps: {
      type: 'file',
      accept: 'image/jpeg,image/png,image/webp',
      hidden: true,
      onChange: (event) => uploadChosenFile(event.currentTarget),
    },
    isUploading,
    errorMessage,
    validateFinished: () =>
      isUploadingRef.current ? 'Attendez la fin de l’envoi.' : undefined,
  };
}
