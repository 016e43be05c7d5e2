import type { Context } from '../../src/context.js';
import { createUser } from '../../src/features/auth/users.js';
import { testLogins } from '../testLogins.js';

export async function loadDemoUsers({ db }: Context): Promise<void> {
  await createUser(db, {
    ...testLogins.editor,
    role: 'editor',
    displayName: 'Équipe de rédaction',
  });
  await createUser(db, {
    ...testLogins.scholar,
    role: 'scholar',
    displayName: 'Savant de démonstration',
    scholarTitle: 'Imam et enseignant en jurisprudence',
  });
  await createUser(db, {
    ...testLogins.member,
    role: 'member',
    displayName: 'Membre de démonstration',
  });
}
