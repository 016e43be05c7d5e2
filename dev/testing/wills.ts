import { decryptValue } from '../../src/domain/will/envelope';
import type { Will, WillWithStatus } from '../../src/domain/will/will';
import {
  EMPTY_RECORD,
  type ServerVersion,
  type WillRecord,
  type WillVersion,
} from '../../src/domain/will/willRecord';
import { createWillCipher } from '../../src/services/will/createWillCipher';
import type { EditOrigin } from '../../src/services/will/createWillService';
import { getWillRecord } from '../../src/store/willStores';
import {
  createErrorResponse,
  type FakeRequest,
} from '../memory/createFakeServer';
import type { TestOptions, TestServices } from './createTestServices';
import { launchServices } from './launchServices';
import { MEMBER, signInMember } from './members';

export function createWill(
  overrides: Partial<WillWithStatus> = {},
): WillWithStatus {
  return {
    status: 'draft',
    testatorName: 'Amina Benali',
    date: '2026-03-14',
    place: 'Bruxelles',
    faithDeclaration: 'J’atteste qu’il n’y a de divinité qu’Allah.',
    debts: 'Rien à rembourser.',
    bequests: [{ beneficiary: 'Construction d’un puits', basisPoints: 2000 }],
    burialWishes: 'Au carré musulman.',
    witnesses: [
      { name: 'Karim Haddad', date: '2026-03-14' },
      { name: 'Youssef Diallo', date: '2026-03-15' },
    ],
    ...overrides,
  };
}

export interface FakeWillServer {
  stored: ServerVersion;
  handlers: Record<
    'GET /will' | 'PUT /will' | 'DELETE /will',
    (request: FakeRequest) => unknown
  >;
}

/** One member's will, under the revision rules of `server/src/features/will`. */
export function createFakeWillServer(): FakeWillServer {
  function applyChange({ body }: FakeRequest): unknown {
    const change = body as Partial<WillVersion> & {
      baseRevision: number;
      baseChangeId?: string;
    };
    const {
      baseRevision,
      baseChangeId,
      changeId = null,
      envelope = null,
    } = change;
    const { stored } = server;
    if (
      baseRevision === stored.revision &&
      (!baseChangeId || baseChangeId === stored.changeId)
    ) {
      const previousChangeIds = stored.previousChangeIds.concat(
        stored.changeId ?? [],
      );
      server.stored = {
        revision: baseRevision + 1,
        changeId,
        envelope,
        previousChangeIds,
      };
    }
    return server.stored.changeId === changeId
      ? { revision: server.stored.revision }
      : createErrorResponse(409, 'will_conflict');
  }
  const server: FakeWillServer = {
    stored: EMPTY_RECORD.base,
    handlers: {
      'GET /will': () => server.stored,
      'PUT /will': applyChange,
      'DELETE /will': applyChange,
    },
  };
  return server;
}

/** A device on which `MEMBER` has signed in and synchronized. */
export async function launchMemberDevice(
  { handlers }: FakeWillServer,
  options?: TestOptions,
): Promise<TestServices> {
  const device = await launchServices({ ...options, handlers });
  await signInMember(device);
  await device.services.will.synchronize();
  return device;
}

export function getRecord({ services }: TestServices): WillRecord {
  return getWillRecord(services.will.store, MEMBER.id);
}

export function getEditOrigin(device: TestServices): EditOrigin {
  const { receivedChangeId, base } = getRecord(device);
  return { baseChangeId: receivedChangeId, baseEnvelope: base.envelope };
}

/** Saves a will that is based on the device's current version, then synchronizes. */
export async function saveWill(
  device: TestServices,
  overrides?: Partial<WillWithStatus>,
): Promise<void> {
  const { will } = device.services;
  await will.save(createWill(overrides), getEditOrigin(device));
  await will.synchronize();
}

export async function reconnectDevice({
  device,
  services,
}: TestServices): Promise<void> {
  device.setState({ isOnline: true });
  await services.will.synchronize();
}

export function getLatestCode({ services }: TestServices): Promise<string> {
  return services.will.keyring.getLatestCode(MEMBER.id);
}

/** What `device` can read of a version: its debts, the reason why it cannot, or null for no will. */
export async function readDebts(
  device: TestServices,
  version: WillVersion | null = getRecord(device).local,
): Promise<string | null> {
  if (!version?.envelope) return null;
  const codes = await device.services.will.keyring.loadCodes(MEMBER.id);
  const will = decryptValue<Will>(version.envelope, codes);
  return will.status === 'readable' ? will.value.debts : will.status;
}

export async function readWill(
  device: TestServices,
  { envelope }: WillVersion,
): Promise<Will | null> {
  const codes = await device.services.will.keyring.loadCodes(MEMBER.id);
  return createWillCipher(device.adapters.secureRandom, codes).readWill(
    envelope,
  );
}

/** Two devices that can both read revision 1, whose debts are "initial". */
export async function launchTwoDevices(
  server: FakeWillServer,
): Promise<[TestServices, TestServices]> {
  const first = await launchMemberDevice(server);
  await saveWill(first, { debts: 'initial' });
  const second = await launchMemberDevice(server);
  await second.services.will.enterCode(await getLatestCode(first));
  return [first, second];
}

export function alterCiphertext({ stored }: FakeWillServer): void {
  const envelope = stored.envelope!;
  const firstCharacter = envelope.ciphertext.startsWith('A') ? 'B' : 'A';
  const ciphertext = firstCharacter + envelope.ciphertext.slice(1);
  stored.envelope = { ...envelope, ciphertext };
}
