import type { SessionService } from '../../src/services/session/createSessionService';
import type { SessionUser } from '../../src/store/sessionStore';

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
  { services }: { services: { session: SessionService } },
  user = MEMBER,
): Promise<void> {
  return services.session.startSession({ token: `token-${user.id}`, user });
}
