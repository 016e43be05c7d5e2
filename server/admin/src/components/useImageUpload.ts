import { useState, type InputHTMLAttributes } from 'react';
import { uploadFile, type Schemas } from '../api/client';

interface ImageUpload {
  /** The props of a hidden file input that uploads the chosen image. */
  inputProps: InputHTMLAttributes<HTMLInputElement>;
  isUploading: boolean;
  errorMessage: string | null;
}

export function useImageUpload(
  onUploaded: (image: Schemas['UploadedImage']) => void,
): ImageUpload {
  const [isUploading, setIsUploading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function uploadChosenFile(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    if (!file) return;
    setIsUploading(true);
    setErrorMessage(null);
    await uploadFile('/staff/media/images', file).then(
      onUploaded,
      (error: Error) => setErrorMessage(error.message),
    );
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
  };
}
