import FlightIcon from '@mui/icons-material/FlightOutlined';
import { ResourceCreate } from '../../components/ResourceCreate';
import { ResourceEdit } from '../../components/ResourceEdit';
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
  create: (
    <ResourceCreate title="Nouveau pays">
      <CountryForm />
    </ResourceCreate>
  ),
  edit: (
    <ResourceEdit title="Modifier le pays">
      <CountryForm />
    </ResourceEdit>
  ),
};
