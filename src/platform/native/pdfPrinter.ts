import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfPrinter } from '../pdfPrinter';

const A4_POINTS = { width: 595, height: 842 };
const MARGIN_POINTS = 56;
/** Starts the name of the library's output and of our directory, so that a crash between the two leaves nothing unnoticed. */
const NAME_PREFIX = 'printed-pdf';

/** On Android this is the cache directory. The library writes there on both systems. */
const temporaryDirectory = RNFS.TemporaryDirectoryPath.replace(/\/$/, '');

export function createNativePdfPrinter(): PdfPrinter {
  return {
    async printToFile({ html, fileName }) {
      // With `directory`, Android would write to external storage.
      const { filePath } = await generatePDF({
        html,
        fileName: NAME_PREFIX,
        ...A4_POINTS,
        // Only iOS reads these two. Android takes its margins from the CSS `@page` rule.
        padding: MARGIN_POINTS,
        bgColor: '#FFFFFF',
      });
      // Android appends random digits to the name, which the recipient would see.
      const outputDirectory = `${temporaryDirectory}/${NAME_PREFIX}-${Date.now()}`;
      await RNFS.mkdir(outputDirectory);
      await RNFS.moveFile(filePath, `${outputDirectory}/${fileName}`);
      return `${outputDirectory}/${fileName}`;
    },

    async removeFiles() {
      for (const { name, path } of await RNFS.readDir(temporaryDirectory)) {
        if (name.startsWith(NAME_PREFIX)) await RNFS.unlink(path);
      }
    },
  };
}
