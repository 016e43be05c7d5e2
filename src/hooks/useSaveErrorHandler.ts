import { useCallback } from 'react';
import { t } from '../i18n';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns the handler of an action that the device's storage or keychain refused. */
export function useSaveErrorHandler(): (error: unknown) => void {
  const { reportError } = useServices();
  const showToast = useToast();
  return useCallback(
    (error) => {
      reportError(error);
      showToast(t('common.errors.saveFailed'));
    },
    [reportError, showToast],
  );
}
