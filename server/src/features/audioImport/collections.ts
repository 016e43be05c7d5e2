import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import {
  DIVINE_NAMES_CACHE_TOPIC,
  divineNames,
} from '../divineNames/tables.js';
import { media, type Media } from '../media/tables.js';
import { getVerseId } from '../quran/quranText.js';
import { QURAN_CACHE_TOPIC, SURAH_COUNT, verses } from '../quran/tables.js';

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
  /** `baseName` has no directory and no extension. */
  findTargetId(baseName: string, targets: AudioTarget[]): string | undefined;
  /** Throws when the directory as a whole would be misread. */
  validateLayout?(baseNames: string[]): void;
}

const SURAH_AND_VERSE_NAME = /^(\d{3})(\d{3})$/;
const SEQUENCE_NAME = /^\d{1,4}$/;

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

  findTargetId(baseName, targets) {
    if (SEQUENCE_NAME.test(baseName)) return targets[Number(baseName) - 1]?.id;
    const [, surah, number] = SURAH_AND_VERSE_NAME.exec(baseName) ?? [];
    return (
      surah && getVerseId({ surah: Number(surah), number: Number(number) })
    );
  },

  validateLayout(baseNames) {
    const numbers = baseNames.filter((name) => SEQUENCE_NAME.test(name));
    if (numbers.length > 0 && numbers.every((name) => +name <= SURAH_COUNT)) {
      throw new Error(
        `The numbered files stop at ${SURAH_COUNT} or below, so they may be whole surahs. Give one file per verse, named SSSAAA.mp3 or 1.mp3 to 6236.mp3.`,
      );
    }
  },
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

  findTargetId: (baseName) => /^0*(\d+)/.exec(baseName)?.[1],
};

export const AUDIO_COLLECTIONS = { quran: recitation, names };
