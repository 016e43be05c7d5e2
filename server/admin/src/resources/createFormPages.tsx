import type { ReactElement } from 'react';
import type { RedirectionSideEffect } from 'react-admin';
import { ResourceCreate } from '../components/ResourceCreate';
import { ResourceEdit } from '../components/ResourceEdit';
import type { AdminResource } from './resource';

interface FormPages {
  createTitle: string;
  editTitle: string;
  form: ReactElement;
  /** The page that follows a save. */
  redirect?: RedirectionSideEffect;
}

/** The create and edit pages of a resource, which share one form. */
export function createFormPages({
  createTitle,
  editTitle,
  form,
  redirect = 'list',
}: FormPages): Pick<AdminResource, 'create' | 'edit'> {
  return {
    create: (
      <ResourceCreate title={createTitle} redirect={redirect}>
        {form}
      </ResourceCreate>
    ),
    edit: (
      <ResourceEdit title={editTitle} redirect={redirect}>
        {form}
      </ResourceEdit>
    ),
  };
}
