import { text } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import { PRINT_PATH } from './previewContract.ts';

async function printHtml(html: string): Promise<Buffer> {
  // Imported on demand, so that the preview starts without Chromium.
  const { chromium } = await import('playwright-core');
  const { launchOptions } = await import('../../e2e/support/browserOptions.ts');
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({ format: 'A4' });
  } finally {
    await browser.close();
  }
}

function addPrintRoute({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use(PRINT_PATH, (request, response, next) => {
    if (request.method !== 'PUT') return next();
    text(request)
      .then(printHtml)
      .then((pdf) =>
        response.setHeader('Content-Type', 'application/pdf').end(pdf),
      )
      .catch(next);
  });
}

/** Prints the HTML that the preview sends with Chromium, which is also Android's print engine. */
export function createPrintPlugin(): Plugin {
  return {
    name: 'print-pdf',
    configureServer: addPrintRoute,
    configurePreviewServer: addPrintRoute,
  };
}
