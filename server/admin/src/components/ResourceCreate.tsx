import { useState, type ReactElement } from 'react';
import { Create, type CreateProps } from 'react-admin';
import { FORM_PAGE_STYLE } from './ResourceForm';

export function ResourceCreate(props: CreateProps): ReactElement {
  const [id] = useState(() => crypto.randomUUID());
  return (
    <Create
      redirect="list"
      mutationOptions={{ meta: { id } }}
      sx={FORM_PAGE_STYLE}
      {...props}
    />
  );
}
