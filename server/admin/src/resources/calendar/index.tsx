import CalendarIcon from '@mui/icons-material/CalendarMonthOutlined';
import { ResourceCreate } from '../../components/ResourceCreate';
import { ResourceEdit } from '../../components/ResourceEdit';
import type { AdminResource } from '../resource';
import { CalendarEventForm } from './CalendarEventForm';
import { CalendarEventList } from './CalendarEventList';

export const calendarResource: AdminResource = {
  name: 'calendar-events',
  label: 'Calendrier',
  section: 'religion',
  roles: ['editor'],
  icon: CalendarIcon,
  list: CalendarEventList,
  create: (
    <ResourceCreate title="Nouvel événement">
      <CalendarEventForm />
    </ResourceCreate>
  ),
  edit: (
    <ResourceEdit title="Modifier l’événement">
      <CalendarEventForm />
    </ResourceEdit>
  ),
};
