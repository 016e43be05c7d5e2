import type { WillWithStatus } from '../../domain/will/will';
import { t } from '../../i18n';
import type { CoreServices } from '../createCoreServices';
import { renderWillHtml } from './renderWillHtml';

/** Android's share sheet reports the chosen app before that app has read the file. */
export const ANDROID_REMOVAL_DELAY_MS = 60_000;

export interface WillExport {
  sharePdf(will: WillWithStatus): Promise<void>;
  removeFiles(): Promise<void>;
}

/** The PDF is the only plaintext that the app writes, so it exists only while it is being shared. */
export function createWillExport({
  adapters: { deviceInfo, pdfPrinter, sharing },
  lifecycle,
  reportError,
}: CoreServices): WillExport {
  let removalTimer: ReturnType<typeof setTimeout> | undefined;
  let isFileInUse = false;

  function removeFiles(): Promise<void> {
    clearTimeout(removalTimer);
    isFileInUse = false;
    return pdfPrinter.removeFiles();
  }

  async function sharePdf(will: WillWithStatus): Promise<void> {
    await removeFiles();
    isFileInUse = true;
    try {
      const path = await pdfPrinter.printToFile({
        html: renderWillHtml(will),
        fileName: t('will.pdf.fileName'),
      });
      const title = t('will.title');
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
