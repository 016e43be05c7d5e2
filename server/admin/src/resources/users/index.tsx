import TeamIcon from '@mui/icons-material/GroupsOutlined';
import { createFormPages } from '../createFormPages';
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
  ...createFormPages({
    createTitle: 'Inviter dans l’équipe',
    editTitle: 'Modifier le compte',
    form: <UserForm />,
  }),
};
