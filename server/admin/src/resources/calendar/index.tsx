import CalendarIcon from '@mui/icons-material/CalendarMonthOutlined';
import { createFormPages } from '../createFormPages';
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
  ...createFormPages({
    createTitle: 'Nouvel événement',
    editTitle: 'Modifier l’événement',
    form: <CalendarEventForm />,
  }),
};
