import type { Schemas } from '../../api/client';
import type { StatusChipProps } from '../../components/StatusChip';

export type StaffUser = Schemas['StaffUser'];

export const ROLE_LABELS: Record<string, string> = {
  editor: 'Rédaction',
  scholar: 'Savant',
};

export function getStatus(user: StaffUser): StatusChipProps {
  if (!user.isActive) return { label: 'Désactivé', tone: 'neutral' };
  return user.isInvitationPending
    ? { label: 'Invitation en attente', tone: 'pending' }
    : { label: 'Actif', tone: 'positive' };
}
