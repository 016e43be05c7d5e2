import { t } from '../i18n';
import type { Sharing } from '../platform/sharing';
import { useServices } from './useServices';
import { useToast } from './useToast';

type SharedText = Parameters<Sharing['shareText']>[0];

export function useShareText(): (content: SharedText) => void {
  const { adapters, reportError } = useServices();
  const showToast = useToast();
  return (content) => {
    adapters.sharing.shareText(content).catch((error: unknown) => {
      reportError(error);
      showToast(t('common.errors.unexpected'));
    });
  };
}
