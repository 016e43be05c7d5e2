import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { acquireAdvisoryLock } from '../../db/locks.js';
import { ApiError, createValidationError } from '../../http/errors.js';
import { invalidateCache } from '../../http/responseCache.js';
import { sendPushMessage } from '../push/messages.js';
import { pushMessages } from '../push/tables.js';
import { formatDay } from './formatDay.js';
import { getHijriMonthName, SHAWWAL_MONTH } from './hijriMonthNames.js';
import {
  findAnnouncement,
  listPossibleDates,
  type HijriMonth,
} from './hijriMonths.js';
import type { AnnouncementInput } from './schemas.js';
import {
  CALENDAR_CACHE_TOPIC,
  monthAnnouncements,
  type MonthAnnouncementRow,
} from './tables.js';

export function listAnnouncements(
  db: Database,
): Promise<MonthAnnouncementRow[]> {
  return db
    .select()
    .from(monthAnnouncements)
    .orderBy(monthAnnouncements.startDate);
}

/** The parameter identifies the month's push messages. The app ignores it. */
function getLink({ year, month }: HijriMonth): string {
  return `oulfa://calendar?announcement=${year}-${month}`;
}

function notifyAnnouncement(
  transaction: Database,
  announcement: HijriMonth & { startDate: string },
  isCorrection: boolean,
): Promise<number> {
  const { year, month, startDate } = announcement;
  const name = getHijriMonthName(month);
  const day = formatDay(startDate);
  const title =
    month === SHAWWAL_MONTH
      ? `Aïd al-Fitr le ${day}`
      : `${name} commence le ${day}`;
  return sendPushMessage(transaction, {
    // Installed apps know no calendar topic.
    topic: 'prayer',
    title: isCorrection ? `Correction\u00a0: ${title}` : title,
    body: `Le 1er ${name} ${year} est confirmé.`,
    link: getLink(announcement),
  });
}

/** Announces, corrects or withdraws a month. Repeating a request changes nothing and notifies once. */
export async function saveAnnouncement(
  transaction: Database,
  input: AnnouncementInput,
): Promise<void> {
  const { year, month, startDate, previousStartDate, shouldNotify } = input;
  // Each announcement constrains those of the other months.
  await acquireAdvisoryLock(transaction, 'month_announcements');
  const announcements = await listAnnouncements(transaction);
  const stored = findAnnouncement(input, announcements);
  const storedStartDate = stored?.startDate ?? null;
  const isChanged = storedStartDate !== startDate;

  if (isChanged && storedStartDate !== previousStartDate) {
    throw new ApiError(
      409,
      'version_conflict',
      'Un autre éditeur vient de modifier cette annonce. Vérifiez-la avant de continuer.',
    );
  }
  if (
    startDate !== null &&
    !listPossibleDates(input, announcements).includes(startDate)
  ) {
    throw createValidationError({
      startDate:
        'Choisissez une date à deux jours au plus du calendrier, qui laisse 29 ou 30 jours aux mois déjà annoncés.',
    });
  }

  const isThisMonth = and(
    eq(monthAnnouncements.year, year),
    eq(monthAnnouncements.month, month),
  );
  if (isChanged) {
    await transaction.delete(monthAnnouncements).where(isThisMonth);
    if (startDate !== null) {
      await transaction
        .insert(monthAnnouncements)
        .values({ year, month, startDate });
    }
    // A phone that was offline must not be told the obsolete date.
    await transaction
      .delete(pushMessages)
      .where(eq(pushMessages.link, getLink(input)));
    await invalidateCache(transaction, [CALENDAR_CACHE_TOPIC]);
  }

  if (
    startDate !== null &&
    shouldNotify &&
    (isChanged || !stored?.notifiedAt)
  ) {
    const pushMessageId = await notifyAnnouncement(
      transaction,
      { year, month, startDate },
      isChanged && stored !== undefined,
    );
    await transaction
      .update(monthAnnouncements)
      .set({ notifiedAt: new Date(), pushMessageId })
      .where(isThisMonth);
  }
}
