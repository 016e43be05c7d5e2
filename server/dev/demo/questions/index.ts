import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../../src/context.js';
import { getOnlyRow } from '../../../src/db/database.js';
import { HOUR_MS } from '../../../src/durations.js';
import { users } from '../../../src/features/auth/tables.js';
import { generateToken } from '../../../src/features/auth/tokens.js';
import { createUser } from '../../../src/features/auth/users.js';
import { updatePublication } from '../../../src/features/questions/publication.js';
import {
  questionStatusSchema,
  questionTopicSchema,
} from '../../../src/features/questions/schemas.js';
import { questions } from '../../../src/features/questions/tables.js';
import { testLogins } from '../../testLogins.js';
import { quotePassage } from '../quotePassage.js';
import itemsJson from './items.json' with { type: 'json' };

const itemSchema = z.object({ topic: questionTopicSchema, text: z.string() });

/** Newest first. In an answer, `{{2:183}}` stands for that Quran passage. */
const answeredItems = itemSchema
  .extend({ answer: z.string() })
  .array()
  .parse(itemsJson.answered);

const unansweredItems = itemSchema
  .extend({
    status: questionStatusSchema,
    isPublic: z.boolean(),
    draft: z.string().optional(),
    rejectionReason: z.string().optional(),
  })
  .array()
  .parse(itemsJson.unanswered);

function getPastDate(ageHours: number): Date {
  return new Date(Date.now() - ageHours * HOUR_MS);
}

export async function loadDemoQuestions({ db }: Context): Promise<void> {
  const findUser = async ({ email }: { email: string }) =>
    getOnlyRow(await db.select().from(users).where(eq(users.email, email)));
  const scholar = await findUser(testLogins.scholar);
  const member = await findUser(testLogins.member);
  const otherMember = await createUser(db, {
    email: 'autre-membre@oulfa.test',
    password: generateToken(),
    role: 'member',
    displayName: 'Autre membre de démonstration',
  });

  const answeredValues = answeredItems.map((item, index) => {
    const answer = item.answer.replace(/\{\{(.+?)\}\}/g, (_match, reference) =>
      quotePassage(String(reference)),
    );
    return {
      ...item,
      userId: index === 0 ? member.id : otherMember.id,
      status: 'answered' as const,
      isPublic: true,
      publishedText: item.text,
      answer,
      publishedAnswer: answer,
      scholarId: scholar.id,
      scholarTitle: scholar.scholarTitle,
      createdAt: getPastDate(50 + index * 31),
      answeredAt: getPastDate(3 + index * 31),
    };
  });
  // Alternating askers leaves the test member under the limit of open questions.
  const unansweredValues = unansweredItems.map((item, index) => ({
    ...item,
    userId: index % 2 === 0 ? member.id : otherMember.id,
    publishedText: item.text,
    scholarId: item.status === 'assigned' ? scholar.id : null,
    assignedAt: item.status === 'assigned' ? getPastDate(index * 19) : null,
    createdAt: getPastDate(1 + index * 19),
  }));
  const rows = await db
    .insert(questions)
    .values([...answeredValues, ...unansweredValues])
    .returning();
  await updatePublication(db, rows);
}
