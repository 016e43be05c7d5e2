import type { ResourceProps } from 'react-admin';
import type { ResourceName } from '../api/dataProvider';

/** The first section has no title. */
export const MENU_SECTIONS = {
  work: null,
  publications: 'Publications',
  religion: 'Religion',
  information: 'Informations',
  administration: 'Administration',
};

export interface AdminResource extends ResourceProps {
  name: ResourceName;
  label: string;
  /** Without a section, the resource has no menu entry. */
  section?: keyof typeof MENU_SECTIONS;
  roles: ('editor' | 'scholar')[];
}
