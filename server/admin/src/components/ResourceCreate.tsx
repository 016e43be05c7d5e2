import type { ReactElement } from 'react';
import { Create, type CreateProps } from 'react-admin';
import { FORM_PAGE_STYLE } from './ResourceForm';

export function ResourceCreate(props: CreateProps): ReactElement {
  return <Create redirect="list" sx={FORM_PAGE_STYLE} {...props} />;
}
