import { eq } from 'drizzle-orm';
import { getContentColumns } from '../../db/columns.js';
import type { Database } from '../../db/database.js';
import { groupRows } from '../../db/groupRows.js';
import { attachAudio, audioColumns } from '../media/attachedAudio.js';
import { media } from '../media/tables.js';
import type { ArabicContent } from './schemas.js';
import { arabicLetters, vocabularyLists, vocabularyWords } from './tables.js';

/** Returns the alphabet, and the vocabulary lists that have at least one word. */
export async function getArabicContent(db: Database): Promise<ArabicContent> {
  const letterRows = await db
    .select({ row: arabicLetters, audio: audioColumns })
    .from(arabicLetters)
    .leftJoin(media, eq(media.id, arabicLetters.audioId))
    .orderBy(arabicLetters.position);
  const listRows = await db
    .select()
    .from(vocabularyLists)
    .orderBy(vocabularyLists.position, vocabularyLists.id);
  const wordRows = await db
    .select({ row: getContentColumns(vocabularyWords), audio: audioColumns })
    .from(vocabularyWords)
    .leftJoin(media, eq(media.id, vocabularyWords.audioId))
    .orderBy(vocabularyWords.position, vocabularyWords.id);

  const wordsByList = groupRows(wordRows, ({ row }) => row.listId);
  const lists = listRows.map((list) => ({
    ...list,
    words: (wordsByList.get(list.id) ?? []).map((word) => ({
      kind: 'word' as const,
      ...attachAudio(word),
    })),
  }));
  return {
    letters: letterRows.map((letter) => ({
      ...attachAudio(letter),
      kind: 'letter',
    })),
    lists: lists.filter(({ words }) => words.length > 0),
  };
}
