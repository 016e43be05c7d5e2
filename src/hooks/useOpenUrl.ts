import { t } from '../i18n';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Opens a web, mailto, tel or `oulfa://` URL, and tells the user when no app handles it. */
export function useOpenUrl(): (url: string) => void {
  const { adapters } = useServices();
  const showToast = useToast();
  return (url) => {
    adapters.links
      .open(url)
      .catch(() => showToast(t('common.errors.linkFailed')));
  };
}
