import { and, eq, isNull, lt, or } from 'drizzle-orm';
import type { Config } from '../../config.js';
import type { Database } from '../../db/database.js';
import { addJob, type Job } from '../../jobs/job.js';
import type { MailContent } from '../../mail/renderMail.js';
import { MailRefusedError, sendMail } from '../../mail/sendMail.js';
import { users } from '../auth/tables.js';
import { partners } from '../partners/tables.js';
import { isAvailableStaff } from '../staff/queries.js';
import type { WaitingWork } from './schemas.js';
import { getLatestArrival, getWaitingWork } from './waitingWork.js';

/** It holds counts only: no name and no text of a question or a request. */
function createWorkMail(
  config: Config,
  { questions, requests }: WaitingWork,
): MailContent {
  const counts = {
    'Demandes aux pompes funèbres': requests.unseenFuneralCount,
    'Autres demandes non vues':
      requests.unseenCount - requests.unseenFuneralCount,
    'Demandes non transmises au partenaire': requests.undeliveredCount,
    'Questions à confier': questions.pendingCount,
    'Questions confiées depuis plus de 7 jours': questions.overdueCount,
    'Questions confiées à un compte inactif': questions.blockedCount,
  };
  const subject =
    requests.unseenFuneralCount > 0
      ? 'Une demande aux pompes funèbres vous attend'
      : 'Du nouveau pour la rédaction';
  return {
    subject,
    heading: subject,
    paragraphs: ['Voici ce qui attend dans l’espace de gestion d’Oulfa.'],
    details: Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([label, count]) => ({ label, value: String(count) })),
    action: {
      label: 'Ouvrir le tableau de bord',
      url: `${config.publicUrl}/admin/`,
    },
    note: 'Vous pouvez désactiver ces e-mails en bas du tableau de bord.',
  };
}

/** Mails each editor once about everything that has arrived since that editor's last mail. */
export const sendWorkMailJob: Job = {
  name: 'sendWorkMail',
  schedule: '*/30 * * * *',
  queueName: 'workMail',
  async run({ db, config, logger }) {
    const latestArrival = await getLatestArrival(db);
    if (!latestArrival) return;
    const editors = await db
      .select({ id: users.id, email: users.email })
      .from(users)
      .where(
        and(
          isAvailableStaff('editor'),
          eq(users.receivesWorkMail, true),
          or(
            isNull(users.workMailCursor),
            lt(users.workMailCursor, latestArrival),
          ),
        ),
      );
    const mail = createWorkMail(config, await getWaitingWork(db));
    for (const { id, email } of editors) {
      await sendMail(config, { ...mail, to: email }).catch((error: unknown) => {
        // One dead address must not keep the mail from the other editors.
        if (!(error instanceof MailRefusedError)) throw error;
        logger.warn({ err: error }, 'work mail refused');
      });
      await db
        .update(users)
        .set({ workMailCursor: latestArrival })
        .where(eq(users.id, id));
    }
  },
};

/** A request to a funeral home does not wait for the next scheduled mail. */
export async function queueUrgentWorkMail(
  transaction: Database,
  partnerId: string,
): Promise<void> {
  const isFuneralHome = and(
    eq(partners.id, partnerId),
    eq(partners.kind, 'funeral'),
  );
  if ((await transaction.$count(partners, isFuneralHome)) === 0) return;
  await addJob(transaction, sendWorkMailJob, undefined);
}
