import type { Schemas } from '../../api/client';
import type { StatusChipProps } from '../../components/StatusChip';

export type PartnerRecord = Schemas['StaffPartner'];
export type RequestRecord = Schemas['StaffPartnerRequest'];

export const KIND_LABELS: Record<PartnerRecord['kind'], string> = {
  food_aid: 'Aide alimentaire',
  funeral: 'Pompes funèbres',
  proxy_pilgrimage: 'Omra par procuration',
  design: 'Création graphique',
  translation: 'Traduction',
};

export const STATUS_LABELS: Record<RequestRecord['status'], string> = {
  sent: 'Nouvelle',
  seen: 'Vue',
  closed: 'Clôturée',
};

export const STATUS_TONES: Record<
  RequestRecord['status'],
  StatusChipProps['tone']
> = { sent: 'pending', seen: 'positive', closed: 'neutral' };
