import CalendarIcon from '@mui/icons-material/CalendarMonthOutlined';
import MoonIcon from '@mui/icons-material/DarkModeOutlined';
import { createFormPages } from '../createFormPages';
import type { AdminResource } from '../resource';
import { CalendarEventForm } from './CalendarEventForm';
import { CalendarEventList } from './CalendarEventList';
import { HijriMonthsPage } from './HijriMonthsPage';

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

export const hijriMonthsResource: AdminResource = {
  name: 'hijri-months',
  label: 'Début du mois',
  section: 'publications',
  roles: ['editor'],
  icon: MoonIcon,
  list: HijriMonthsPage,
};
