import type { ReactElement } from 'react';
import { FilterChips, useIsFirstRender } from '../../components/ui';
import { t } from '../../i18n';

/** The most initials that a phone shows without scrolling. */
const VISIBLE_INITIAL_COUNT = 7;

interface InitialChipsProps {
  initials: string[];
  value: string | undefined;
  onChange: (initial: string | undefined) => void;
}

/** The A–Z index. */
export function InitialChips({
  initials,
  ...selection
}: InitialChipsProps): ReactElement {
  const limit = useIsFirstRender() ? VISIBLE_INITIAL_COUNT : undefined;
  return (
    <FilterChips
      {...selection}
      label={t('glossary.index')}
      options={[
        { value: undefined, label: t('common.all') },
        ...initials.slice(0, limit).map((value) => ({ value, label: value })),
      ]}
    />
  );
}
