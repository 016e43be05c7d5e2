import type { ReactElement } from 'react';
import type { MainPackId } from '../../domain/packs/packId';
import { t } from '../../i18n';
import { PackRow } from './PackRow';

const ICONS = {
  quran_text: 'book-open-page-variant-outline',
  invocations: 'heart-outline',
  names: 'star-four-points-outline',
  glossary: 'book-alphabet',
} as const;

interface MainPackRowProps {
  id: MainPackId;
  label?: string;
}

export function MainPackRow({ id, label }: MainPackRowProps): ReactElement {
  return (
    <PackRow
      id={id}
      label={label}
      title={t(`packs.names.${id}`)}
      icon={ICONS[id]}
    />
  );
}
