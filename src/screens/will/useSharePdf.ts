import { useState } from 'react';
import type { WillWithStatus } from '../../domain/will/will';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';

export function useSharePdf(): {
  isSharing: boolean;
  sharePdf: (content: WillWithStatus) => void;
} {
  const { will, reportError } = useServices();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  function sharePdf(content: WillWithStatus): void {
    if (isSharing) return;
    setIsSharing(true);
    will
      .sharePdf(content)
      .then((result) => {
        if (result === 'outdated') showToast(t('will.errors.exportOutdated'));
      })
      .catch((error: unknown) => {
        reportError(error);
        showToast(t('will.errors.exportFailed'));
      })
      .finally(() => setIsSharing(false));
  }

  return { isSharing, sharePdf };
}
