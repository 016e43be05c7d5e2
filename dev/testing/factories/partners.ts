import type { PickedFile } from '../../../src/platform/filePicker';
import type { PartnerRequest } from '../../../src/services/partners/uploadRequest';
import type { Partner } from '../../../src/services/queries/partnerQueries';
import type { FakeRequest, FakeServer } from '../../memory/createFakeServer';

export function createPartner(overrides: Partial<Partner> = {}): Partner {
  return {
    id: 'partner-1',
    kind: 'translation',
    countryCode: 'FR',
    name: 'Traduction',
    summary: 'Documents français et arabes',
    description: 'Envoyez votre document.',
    services: ['Actes de naissance'],
    email: 'contact@traduction.test',
    phone: '01 99 00 50 50',
    websiteUrl: null,
    logoUrl: null,
    ...overrides,
  };
}

export function createPartnerRequest(
  overrides: Partial<PartnerRequest> = {},
): PartnerRequest {
  return {
    id: 'request-1',
    partnerId: 'partner-1',
    partner: { id: 'partner-1', name: 'Traduction', kind: 'translation' },
    contactName: 'Amina',
    contact: '06 39 98 12 34',
    message: 'Un acte à traduire.',
    translationDirection: 'fr_ar',
    attachment: null,
    status: 'sent',
    createdAt: '2027-01-10T12:00:00.000Z',
    ...overrides,
  };
}

export function createPickedFile(
  overrides: Partial<PickedFile> = {},
): PickedFile {
  return {
    uri: 'content://documents/acte',
    name: 'acte.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1000,
    ...overrides,
  };
}

export function readFormFields({ body }: FakeRequest): Record<string, string> {
  return Object.fromEntries(body as Iterable<[string, string]>);
}

/** Handlers that list what was posted with the same bearer token. */
export function createPartnerHandlers(): FakeServer['handlers'] {
  const requestsByToken = new Map<unknown, PartnerRequest[]>();
  const listRequests = ({ headers }: FakeRequest) =>
    requestsByToken.get(headers.Authorization) ?? [];
  return {
    'GET /partners': { items: [createPartner()] },
    'GET /partner-requests': (request: FakeRequest) => ({
      items: listRequests(request),
    }),
    'POST /partner-requests': (request: FakeRequest) => {
      const { id, message } = readFormFields(request);
      const created = createPartnerRequest({ id, message });
      requestsByToken.set(request.headers.Authorization, [
        created,
        ...listRequests(request),
      ]);
      return created;
    },
  };
}
