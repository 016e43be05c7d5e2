import type { PdfPrinter } from '../../src/platform/pdfPrinter';
import { PRINT_PATH } from './previewContract';

/** A page cannot print to a file, so the preview's server does. The path of a file is a blob URL. */
export function createBrowserPdfPrinter(): PdfPrinter {
  const urls: string[] = [];
  return {
    async printToFile({ html }) {
      const response = await fetch(PRINT_PATH, { method: 'PUT', body: html });
      if (!response.ok) {
        throw new Error(`${PRINT_PATH} answered ${response.status}`);
      }
      const url = URL.createObjectURL(await response.blob());
      urls.push(url);
      return url;
    },
    async removeFiles() {
      for (const url of urls.splice(0)) URL.revokeObjectURL(url);
    },
  };
}
