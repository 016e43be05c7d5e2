import type { CoreServices } from './createCoreServices';

/** Android's share sheet reports the chosen app before that app has read the file. */
export const ANDROID_REMOVAL_DELAY_MS = 60_000;

export interface PdfDocument {
  html: string;
  fileName: string;
  title: string;
}

export interface PdfSharing {
  sharePdf(document: PdfDocument): Promise<void>;
  removeFiles(): Promise<void>;
}

/** A PDF can hold a will in plaintext, so it exists only while it is being shared. */
export function createPdfSharing({
  adapters: { deviceInfo, pdfPrinter, sharing },
  lifecycle,
  reportError,
}: CoreServices): PdfSharing {
  let removalTimer: ReturnType<typeof setTimeout> | undefined;
  let isFileInUse = false;

  function removeFiles(): Promise<void> {
    clearTimeout(removalTimer);
    isFileInUse = false;
    return pdfPrinter.removeFiles();
  }

  async function sharePdf({
    html,
    fileName,
    title,
  }: PdfDocument): Promise<void> {
    await removeFiles();
    isFileInUse = true;
    try {
      const path = await pdfPrinter.printToFile({ html, fileName });
      await sharing.shareFile({ title, path, mimeType: 'application/pdf' });
    } catch (error) {
      await removeFiles();
      throw error;
    }
    if (deviceInfo.platform === 'ios') return removeFiles();
    removalTimer = setTimeout(
      () => void removeFiles().catch(reportError),
      ANDROID_REMOVAL_DELAY_MS,
    );
  }

  // Removes the file of a process that ended before its timer.
  lifecycle.addRefreshTask(async (trigger) => {
    const isNewProcess = trigger === 'launch' || trigger === 'background';
    if (isNewProcess && !isFileInUse) await removeFiles();
  });

  return { sharePdf, removeFiles };
}
