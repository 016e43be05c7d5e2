import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { PartnerRequest } from '../services/partners/uploadRequest';
import {
  createPartnersQuery,
  type Partner,
} from '../services/queries/partnerQueries';
import type { OutboxRejection } from '../store/outboxStore';
import { getOwnerId } from '../store/sessionStore';
import type { QueryState } from './QueryState';
import { useOutboxEntries, type OutboxStatus } from './useOutboxEntries';
import { useServices } from './useServices';

/** A request that is on the server, or still in the outbox. */
export type ListedRequest = Omit<PartnerRequest, 'status' | 'partnerId'> &
  (
    | { isSent: true; status: PartnerRequest['status'] }
    | {
        isSent: false;
        status: OutboxStatus;
        uploadRatio: number;
        rejection?: OutboxRejection;
        failureMessage?: string;
      }
  );

export function usePartners(): UseQueryResult<Partner[]> {
  return useQuery(createPartnersQuery(useServices().api));
}

/** The current user's requests, unsent ones first, and the query of the sent ones. */
export function usePartnerRequests(): {
  requests: ListedRequest[];
  query: QueryState<PartnerRequest[]>;
} {
  const { partnerRequests, session } = useServices();
  const ownerId = useStore(session.store, getOwnerId);
  const query = useQuery({
    ...partnerRequests.createSentQuery(ownerId),
    // No push message announces a change of status.
    refetchOnMount: 'always',
  });
  const sentRequests = query.data ?? [];
  const unsentRequests = useOutboxEntries(partnerRequests.queue)
    // After a lost response, a request is in both.
    .filter((entry) => !sentRequests.some(({ id }) => id === entry.id))
    .map((entry) => ({ ...entry.payload, ...entry, isSent: false as const }));
  return {
    query,
    requests: [
      ...unsentRequests,
      ...sentRequests.map((request) => ({ ...request, isSent: true as const })),
    ],
  };
}
