import type { ReactElement } from 'react';
import { SelectInput } from 'react-admin';
import { createChoices } from './choices';

/** A list reads `source` and `alwaysOn` from the element of a filter, so this cannot be a component. */
export function createSelectFilter(
  source: string,
  label: string,
  labels: Record<string, string>,
  emptyText = 'Tous',
): ReactElement {
  return (
    <SelectInput
      key={source}
      source={source}
      label={label}
      choices={createChoices(labels)}
      emptyText={emptyText}
      alwaysOn
    />
  );
}
