import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { DAY_MS } from '../../durations.js';
import { ApiError } from '../../http/errors.js';
import { addJob, type Job } from '../../jobs/job.js';
import { sendMail } from '../../mail/sendMail.js';
import { staffInvitations, users, type User } from '../auth/tables.js';
import { generateToken, hashToken } from '../auth/tokens.js';
import { setPassword } from '../auth/users.js';

const LIFETIME_DAYS = 7;

const ROLE_DESCRIPTIONS = {
  editor: 'Vous pourrez y publier les actualités, le guide et les cours.',
  scholar: 'Vous pourrez y répondre aux questions qui vous sont confiées.',
};

/** The job generates the token, which is therefore never stored in a job's payload. */
export const sendInvitationJob: Job<{ userId: string }> = {
  name: 'sendStaffInvitation',
  async run({ db, config }, { userId }) {
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    if (!user?.isActive || user.role === 'member') return;
    const token = generateToken();
    const { rowCount } = await db
      .update(staffInvitations)
      .set({
        tokenHash: hashToken(token),
        expiresAt: new Date(Date.now() + LIFETIME_DAYS * DAY_MS),
      })
      .where(eq(staffInvitations.userId, userId));
    if (!rowCount) return;
    await sendMail(config, {
      to: user.email,
      subject: 'Votre invitation à rejoindre l’équipe Oulfa',
      heading: `Bienvenue, ${user.displayName}`,
      paragraphs: [
        `La rédaction vous ouvre un accès à l’espace de gestion d’Oulfa. ${ROLE_DESCRIPTIONS[user.role]}`,
      ],
      action: {
        label: 'Choisir mon mot de passe',
        url: `${config.publicUrl}/admin/#/invitation?token=${token}`,
      },
      note: `Ce lien est personnel et valable ${LIFETIME_DAYS} jours.`,
    });
  },
};

export function queueInvitation(db: Database, userId: string): Promise<void> {
  const key = `invitation:${userId}`;
  return addJob(db, sendInvitationJob, { userId }, { key });
}

export function acceptInvitation(
  db: Database,
  token: string,
  password: string,
): Promise<User> {
  return db.transaction(async (transaction) => {
    const [invitation] = await transaction
      .select({ userId: users.id })
      .from(staffInvitations)
      .innerJoin(users, eq(users.id, staffInvitations.userId))
      .where(
        and(
          eq(staffInvitations.tokenHash, hashToken(token)),
          gt(staffInvitations.expiresAt, new Date()),
          eq(users.isActive, true),
        ),
      )
      .for('update');
    if (!invitation) {
      throw new ApiError(
        400,
        'invalid_invitation',
        'Cette invitation a expiré ou a déjà servi. Demandez-en une nouvelle à la rédaction.',
      );
    }
    return setPassword(transaction, invitation.userId, password);
  });
}
