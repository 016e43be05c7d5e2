import { z } from 'zod';

export const waitingWorkSchema = z
  .object({
    questions: z.object({
      pendingCount: z.int(),
      oldestPendingAt: z.date().nullable(),
      assignedCount: z.int(),
      overdueCount: z.int().describe('Assigned more than a week ago.'),
      blockedCount: z
        .int()
        .describe('Assigned to a scholar who cannot sign in.'),
      waitingCount: z.int().describe('Pending, overdue or blocked.'),
    }),
    requests: z.object({
      unseenCount: z.int(),
      unseenFuneralCount: z.int(),
      undeliveredCount: z.int(),
      waitingCount: z.int().describe('Unseen or undelivered.'),
    }),
  })
  .meta({ id: 'WaitingWork' });

export type WaitingWork = z.infer<typeof waitingWorkSchema>;

const launchChecklistSchema = z
  .object({
    hasNews: z.boolean(),
    hasScholar: z.boolean(),
    hasPartner: z.boolean(),
    hasLessons: z.boolean(),
    hasRecitation: z.boolean(),
    hasSecondEditor: z.boolean(),
  })
  .meta({ id: 'LaunchChecklist' });

export type LaunchChecklist = z.infer<typeof launchChecklistSchema>;

export const dashboardSchema = z
  .object({
    activeDeviceCount: z.int().describe('Seen in the last 30 days.'),
    checklist: launchChecklistSchema,
    receivesWorkMail: z.boolean(),
  })
  .meta({ id: 'Dashboard' });
