import type { SessionUser } from '../../src/store/sessionStore';
import type { TestServices } from './createTestServices';

function createMember(id: string, name: string): SessionUser {
  return {
    id,
    email: `${name.toLowerCase()}@oulfa.test`,
    displayName: name,
    role: 'member',
    createdAt: '2026-03-14T10:00:00.000Z',
  };
}

export const MEMBER = createMember('member-1', 'Amina');
export const OTHER_MEMBER = createMember('member-2', 'Bilal');

/** Starts a session whose bearer token is `token-` followed by the user's id. */
export function signInMember(
  { services }: Pick<TestServices, 'services'>,
  user = MEMBER,
): Promise<void> {
  return services.session.startSession({ token: `token-${user.id}`, user });
}
