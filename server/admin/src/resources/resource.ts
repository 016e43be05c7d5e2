import type { ResourceProps } from 'react-admin';
import type { ResourceName } from '../api/dataProvider';

export const MENU_SECTIONS = {
  publications: 'Publications',
  religion: 'Religion',
  information: 'Informations',
  community: 'Communauté',
  administration: 'Administration',
};

export interface AdminResource extends ResourceProps {
  name: ResourceName;
  label: string;
  /** Without a section, the resource has no menu entry. */
  section?: keyof typeof MENU_SECTIONS;
  roles: ('editor' | 'scholar')[];
}
