import type { Schemas } from '../../api/client';
import type { StatusChipProps } from '../../components/StatusChip';

export type NewsRecord = Schemas['StaffNewsItem'];

export const CATEGORY_LABELS: Record<NewsRecord['category'], string> = {
  reminder: 'Rappel',
  prayer: 'Prière',
  alms: 'Aumône',
  pilgrimage: 'Pèlerinage',
  general: 'Général',
};

export const STATUS_LABELS: Record<NewsRecord['status'], string> = {
  draft: 'Brouillon',
  scheduled: 'Programmée',
  published: 'Publiée',
  archived: 'Archivée',
};

export const STATUS_TONES: Record<
  NewsRecord['status'],
  StatusChipProps['tone']
> = {
  draft: 'neutral',
  scheduled: 'pending',
  published: 'positive',
  archived: 'negative',
};
