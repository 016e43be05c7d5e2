import type { PdfPrinter } from '../../src/platform/pdfPrinter';

export interface MemoryPdfPrinter extends PdfPrinter {
  /** The HTML of each file that exists, by path. */
  files: Map<string, string>;
}

export function createMemoryPdfPrinter(): MemoryPdfPrinter {
  const files = new Map<string, string>();
  return {
    files,
    async printToFile({ html, fileName }) {
      const path = `/cache/${fileName}`;
      files.set(path, html);
      return path;
    },
    removeFiles: async () => files.clear(),
  };
}
