import type { WillErrors } from '../../domain/will/validateWillForm';
import type { WillForm } from '../../domain/will/willForm';

export interface SectionProps {
  form: WillForm;
  errors: WillErrors;
  onChange: (changes: Partial<WillForm>) => void;
}

export function updateRow<Row>(
  rows: Row[],
  index: number,
  changes: Partial<Row>,
): Row[] {
  return rows.map((row, rowIndex) =>
    rowIndex === index ? { ...row, ...changes } : row,
  );
}
