import path from 'node:path';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import {
  DIVINE_NAMES_CACHE_TOPIC,
  divineNames,
} from '../divineNames/tables.js';
import { media, type Media } from '../media/tables.js';
import { getVerseId } from '../quran/quranText.js';
import { QURAN_CACHE_TOPIC, verses } from '../quran/tables.js';
import { identifyVerseFiles } from './identifyVerseFiles.js';

/** A verse or a name that can have a recording. */
export interface AudioTarget {
  /** `2:255` for a verse, `12` for a name. */
  id: string;
  audio: Media | null;
  setAudioId: (audioId: string) => Promise<unknown>;
}

export interface AudioCollection {
  cacheTopic: string;
  /** In the order of the collection. */
  listTargets(db: Database): Promise<AudioTarget[]>;
  /**
   * Returns the target id of each path that it recognizes, or null for a file to skip.
   * Throws when the files as a whole could be misread.
   */
  identifyFiles(filePaths: string[]): Map<string, string | null>;
}

/** The number that starts a name, or else its only number. */
const NAME_NUMBER = /^(\d+)|^\D*(\d+)\D*$/;

const recitation: AudioCollection = {
  cacheTopic: QURAN_CACHE_TOPIC,

  async listTargets(db) {
    const rows = await db
      .select({ surah: verses.surah, number: verses.number, audio: media })
      .from(verses)
      .leftJoin(media, eq(media.id, verses.audioId))
      .orderBy(verses.surah, verses.number);
    return rows.map(({ surah, number, audio }) => ({
      id: getVerseId({ surah, number }),
      audio,
      setAudioId: (audioId) =>
        db
          .update(verses)
          .set({ audioId })
          .where(and(eq(verses.surah, surah), eq(verses.number, number))),
    }));
  },

  identifyFiles: identifyVerseFiles,
};

const names: AudioCollection = {
  cacheTopic: DIVINE_NAMES_CACHE_TOPIC,

  async listTargets(db) {
    const rows = await db
      .select({ number: divineNames.number, audio: media })
      .from(divineNames)
      .leftJoin(media, eq(media.id, divineNames.audioId))
      .orderBy(divineNames.number);
    return rows.map(({ number, audio }) => ({
      id: String(number),
      audio,
      // A new version makes an open back-office form fail instead of restoring the old file.
      setAudioId: (audioId) =>
        db
          .update(divineNames)
          .set({ audioId, version: sql`${divineNames.version} + 1` })
          .where(eq(divineNames.number, number)),
    }));
  },

  identifyFiles: (filePaths) =>
    new Map(
      filePaths.flatMap((filePath) => {
        const match = NAME_NUMBER.exec(path.parse(filePath).name.trim());
        return match ? [[filePath, String(Number(match[1] ?? match[2]))]] : [];
      }),
    ),
};

export const AUDIO_COLLECTIONS = { quran: recitation, names };
