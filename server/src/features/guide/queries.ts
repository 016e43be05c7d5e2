import { eq, inArray, min } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../db/database.js';
import { getImageUrls } from '../media/images.js';
import { toRecording } from '../media/recordings.js';
import { getMediaUrl } from '../media/storage.js';
import { media, type Media } from '../media/tables.js';
import { createPassageReader, type PassageReader } from '../quran/queries.js';
import type { GuideItem, GuideQuotation, GuideStep } from './schemas.js';
import type { GuideItemInput } from './staffSchemas.js';
import {
  guideItems,
  type GuideItemRow,
  type StoredQuotation,
  type StoredStep,
} from './tables.js';
import { validateGuideItem } from './validation.js';

function toQuotation(
  { verseReference, textAr, textFr }: StoredQuotation,
  getPassage: PassageReader,
): GuideQuotation | null {
  if (verseReference) return { ...getPassage(verseReference), isQuran: true };
  return textAr && textFr ? { textAr, textFr, isQuran: false } : null;
}

/** The URL of each recording that a step of `rows` names, by its media id. */
async function getStepAudioUrls(
  db: Database,
  rows: GuideItemRow[],
): Promise<Map<string, string>> {
  const ids = rows.flatMap(({ steps }) =>
    steps.flatMap(({ audioId }) => audioId ?? []),
  );
  const files = await db.select().from(media).where(inArray(media.id, ids));
  return new Map(files.map((file) => [file.id, getMediaUrl(file)]));
}

function toStep(
  step: StoredStep,
  getPassage: PassageReader,
  audioUrls: Map<string, string>,
): GuideStep {
  return {
    ...step,
    audioUrl: (step.audioId && audioUrls.get(step.audioId)) ?? null,
    ...getImageUrls(step.imageId),
    quotation: toQuotation(step, getPassage),
  };
}

function toGuideItem(
  row: GuideItemRow,
  recording: Media | null,
  getPassage: PassageReader,
  audioUrls: Map<string, string>,
): GuideItem {
  const { type, verseReference } = row;
  const images = row.steps.map(({ imageId }) => getImageUrls(imageId).imageUrl);
  const item = { ...row, mediaUrl: null, images };
  if (type === 'illustrated') {
    return {
      ...item,
      type,
      steps: row.steps.map((step) => toStep(step, getPassage, audioUrls)),
    };
  }
  if (type === 'reminder') {
    const quotation = toQuotation(row, getPassage);
    const source = verseReference
      ? getPassage(verseReference).source
      : row.source;
    if (quotation && source) return { ...item, type, quotation, source };
  } else if (recording) {
    return { ...item, type, ...toRecording(recording) };
  }
  throw new Error(`guide item ${row.id} lacks the fields of type ${type}`);
}

export async function listPublishedGuideItems(
  db: Database,
): Promise<GuideItem[]> {
  const rows = await db
    .select({ item: guideItems, recording: media })
    .from(guideItems)
    .leftJoin(media, eq(media.id, guideItems.mediaId))
    .where(eq(guideItems.status, 'published'))
    .orderBy(guideItems.position, guideItems.id);
  const quotations = rows.flatMap(({ item }) => [item, ...item.steps]);
  const getPassage = await createPassageReader(
    db,
    quotations.map(({ verseReference }) => verseReference),
  );
  const audioUrls = await getStepAudioUrls(
    db,
    rows.map(({ item }) => item),
  );
  return rows.map(({ item, recording }) =>
    toGuideItem(item, recording, getPassage, audioUrls),
  );
}

/** The column values of a new item, which is listed before the existing ones. */
export async function createItemValues(
  db: Database,
  input: GuideItemInput,
): Promise<GuideItemInput & { position: number }> {
  const { firstPosition } = getOnlyRow(
    await db
      .select({ firstPosition: min(guideItems.position) })
      .from(guideItems),
  );
  return {
    ...(await validateGuideItem(db, input)),
    position: (firstPosition ?? 1) - 1,
  };
}
