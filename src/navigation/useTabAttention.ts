import { useOutboxEntries } from '../hooks/useOutboxEntries';
import { useServices } from '../hooks/useServices';
import { useUnreadAnswerIds } from '../hooks/useUnreadAnswers';
import { t } from '../i18n';
import type { TabName } from './types';

/** What waits for the user behind each tab. */
export function useTabAttention(): Partial<Record<TabName, string>> {
  const { partnerRequests } = useServices();
  const count = useUnreadAnswerIds().length;
  const isRequestRejected = useOutboxEntries(partnerRequests.queue).some(
    ({ status }) => status === 'rejected',
  );
  return {
    ...(count > 0 && { ReligionTab: t('questions.unread.count', { count }) }),
    ...(isRequestRejected && {
      PartnersTab: t('partners.request.alerts.rejected'),
    }),
  };
}
