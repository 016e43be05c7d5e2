export interface PickedFile {
  /** Readable for a short time only: copy it at once with `FileSystem.copyFromUri`. */
  uri: string;
  /** An Android document provider may omit any of these three. */
  name: string | null;
  mimeType: string | null;
  sizeBytes: number | null;
}

/** The system's pickers, which need no permission. Each resolves to null when the user cancels. */
export interface FilePicker {
  /** Offers PDF, JPEG and PNG files. */
  pickDocument(): Promise<PickedFile | null>;
  /** Offers the photo library, and converts HEIC to JPEG. */
  pickPhoto(): Promise<PickedFile | null>;
}
