import FlightIcon from '@mui/icons-material/FlightOutlined';
import { createFormPages } from '../createFormPages';
import type { AdminResource } from '../resource';
import { CountryForm } from './CountryForm';
import { CountryList } from './CountryList';

export const travelCountriesResource: AdminResource = {
  name: 'travel-countries',
  label: 'Voyages',
  section: 'information',
  roles: ['editor'],
  icon: FlightIcon,
  list: CountryList,
  ...createFormPages({
    createTitle: 'Nouveau pays',
    editTitle: 'Modifier le pays',
    form: <CountryForm />,
  }),
};
