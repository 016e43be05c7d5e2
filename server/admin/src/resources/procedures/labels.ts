import type { Schemas } from '../../api/client';

export type StepRecord = Schemas['StaffProcedureStep'];

export const COUNTRY_LABELS: Record<StepRecord['countryCode'], string> = {
  FR: 'France',
  BE: 'Belgique',
  CH: 'Suisse',
};
