import HandshakeIcon from '@mui/icons-material/HandshakeOutlined';
import InboxIcon from '@mui/icons-material/InboxOutlined';
import { createFormPages } from '../createFormPages';
import type { AdminResource } from '../resource';
import { PartnerForm } from './PartnerForm';
import { PartnerList } from './PartnerList';
import { RequestList } from './RequestList';
import { RequestPage } from './RequestPage';

export const partnersResource: AdminResource = {
  name: 'partners',
  label: 'Partenaires',
  section: 'information',
  roles: ['editor'],
  icon: HandshakeIcon,
  list: PartnerList,
  ...createFormPages({
    createTitle: 'Nouveau partenaire',
    editTitle: 'Modifier le partenaire',
    form: <PartnerForm />,
  }),
};

export const partnerRequestsResource: AdminResource = {
  name: 'partner-requests',
  label: 'Demandes',
  section: 'work',
  roles: ['editor'],
  icon: InboxIcon,
  list: RequestList,
  show: RequestPage,
};
