/** Lays HTML out on A4 pages, into temporary files. */
export interface PdfPrinter {
  /** Returns the absolute path that `Sharing.shareFile` takes. One call at a time. */
  printToFile(document: { html: string; fileName: string }): Promise<string>;
  /** Removes every printed file, including those of an earlier process. */
  removeFiles(): Promise<void>;
}
