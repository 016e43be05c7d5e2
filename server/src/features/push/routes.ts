import { and, eq, inArray, isNull, lte, or } from 'drizzle-orm';
import { z } from 'zod';
import type { AddRoute } from '../../http/route.js';
import { markDeviceSeen } from '../devices/queries.js';
import { devices } from '../devices/tables.js';
import { getLatestMessageId, listDeliverableMessages } from './messages.js';
import { countReceipts } from './receipts.js';
import { pushMessageSchema } from './schemas.js';
import { pushMessages } from './tables.js';

export function registerPushRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/push/messages',
    summary:
      'List the push messages after a cursor. Without `after`, give only the current cursor',
    role: 'device',
    query: z.object({
      after: z.coerce.number().int().min(0).max(2_147_483_647).optional(),
    }),
    response: z.object({ items: z.array(pushMessageSchema), cursor: z.int() }),
    async handle({ db, caller, query: { after } }) {
      const [cursor] = await Promise.all([
        getLatestMessageId(db),
        markDeviceSeen(db, caller.deviceId),
      ]);
      if (after === undefined || after >= cursor) return { items: [], cursor };

      const deviceUserId = db
        .select({ userId: devices.userId })
        .from(devices)
        .where(eq(devices.id, caller.deviceId));
      const isRecipient = or(
        isNull(pushMessages.userId),
        inArray(pushMessages.userId, deviceUserId),
      );
      const items = await listDeliverableMessages(
        db,
        after,
        and(lte(pushMessages.id, cursor), isRecipient),
      );
      await countReceipts(db, items, [caller.deviceId]);
      return { items, cursor };
    },
  });
}
