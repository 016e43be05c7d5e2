import { getOnlyRow, type Database } from '../../db/database.js';
import { hashPassword } from './passwords.js';
import { users, type User } from './tables.js';

type NewUser = Omit<typeof users.$inferInsert, 'passwordHash'> & {
  password: string;
};

export async function createUser(
  db: Database,
  { password, ...values }: NewUser,
): Promise<User> {
  const passwordHash = await hashPassword(password);
  return getOnlyRow(
    await db
      .insert(users)
      .values({ ...values, passwordHash })
      .returning(),
  );
}
