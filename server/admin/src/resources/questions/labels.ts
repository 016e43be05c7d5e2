import type { Schemas } from '../../api/client';
import type { StatusChipProps } from '../../components/StatusChip';

export type StaffQuestion = Schemas['StaffQuestion'];
export type AssignedQuestion = Schemas['AssignedQuestion'];
export type QuestionStatus = Schemas['QuestionStatus'];

export const TOPIC_LABELS: Record<Schemas['QuestionTopic'], string> = {
  belief: 'Croyance',
  prayer: 'Prière',
  fasting: 'Jeûne',
  family: 'Famille',
  finance: 'Finances',
  other: 'Autre',
};

export const STATUS_CHIPS: Record<QuestionStatus, StatusChipProps> = {
  pending: { label: 'À confier', tone: 'pending' },
  assigned: { label: 'Confiée', tone: 'neutral' },
  answered: { label: 'Répondue', tone: 'positive' },
  rejected: { label: 'Refusée', tone: 'negative' },
  withdrawn: { label: 'Supprimée', tone: 'neutral' },
};

export function getConsentChip({
  isPublic,
  status,
}: Pick<StaffQuestion, 'isPublic' | 'status'>): StatusChipProps {
  if (!isPublic || status === 'rejected') {
    return { label: 'Privée', tone: 'neutral' };
  }
  const label = status === 'answered' ? 'Publiée' : 'Sera publiée';
  return { label, tone: 'positive' };
}

/** Why a scholar cannot answer, or null. */
export function getUnavailability({
  isActive,
  isInvitationPending,
}: Schemas['StaffUser']): string | null {
  if (!isActive) return 'Compte désactivé';
  return isInvitationPending ? 'Compte non activé' : null;
}
