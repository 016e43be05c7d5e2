import TeamIcon from '@mui/icons-material/GroupsOutlined';
import { ResourceCreate } from '../../components/ResourceCreate';
import { ResourceEdit } from '../../components/ResourceEdit';
import type { AdminResource } from '../resource';
import { UserForm } from './UserForm';
import { UserList } from './UserList';

export const usersResource: AdminResource = {
  name: 'users',
  label: 'Équipe',
  section: 'administration',
  roles: ['editor'],
  icon: TeamIcon,
  recordRepresentation: 'displayName',
  list: UserList,
  create: (
    <ResourceCreate title="Inviter dans l’équipe">
      <UserForm />
    </ResourceCreate>
  ),
  edit: (
    <ResourceEdit title="Modifier le compte">
      <UserForm />
    </ResourceEdit>
  ),
};
