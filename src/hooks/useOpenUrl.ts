import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Opens an https, mailto, tel or `oulfa://` URL, and tells the user when no app handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { adapters } = useServices();
  const showToast = useToast();
  return (url) => {
    adapters.links
      .open(url)
      .catch(() => showToast(t('common.errors.linkFailed')));
  };
}
