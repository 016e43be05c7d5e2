import type { WillWithStatus } from '../../domain/will/will';
import { t } from '../../i18n';
import type { PdfSharing } from '../createPdfSharing';
import { renderWillHtml } from './renderWillHtml';

export interface WillExport {
  sharePdf(will: WillWithStatus): Promise<void>;
  removeFiles(): Promise<void>;
}

export function createWillExport({
  sharePdf,
  removeFiles,
}: PdfSharing): WillExport {
  return {
    sharePdf: (will) =>
      sharePdf({
        html: renderWillHtml(will),
        fileName: t('will.pdf.fileName'),
        title: t('will.title'),
      }),
    removeFiles,
  };
}
