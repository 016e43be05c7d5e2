import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { Context } from '../../src/context.js';
import { getOnlyRow } from '../../src/db/database.js';
import { seriesInputSchema } from '../../src/features/lessons/schemas.js';
import { lessons, lessonSeries } from '../../src/features/lessons/tables.js';
import { storeRecording } from '../../src/features/media/recordings.js';
import { getDemoMediaPath } from './media.js';

const catalogSchema = z.object({
  series: z.array(
    seriesInputSchema.extend({
      coverTint: seriesInputSchema.shape.tint,
      episodes: z.array(
        z.object({ title: z.string(), notes: z.string(), file: z.string() }),
      ),
    }),
  ),
});

export async function loadDemoLessons(context: Context): Promise<void> {
  const { db } = context;
  const catalog = catalogSchema.parse(
    JSON.parse(await readFile(getDemoMediaPath('catalog.json'), 'utf8')),
  );
  for (const [seriesIndex, series] of catalog.series.entries()) {
    const { coverTint, episodes, ...fields } = series;
    const { id: seriesId } = getOnlyRow(
      await db
        .insert(lessonSeries)
        .values({
          ...fields,
          tint: coverTint,
          position: seriesIndex + 1,
          status: 'published',
        })
        .returning(),
    );
    for (const [index, { file, ...episode }] of episodes.entries()) {
      const recording = await storeRecording(context, getDemoMediaPath(file));
      await db.insert(lessons).values({
        ...episode,
        seriesId,
        mediaId: recording.id,
        position: index + 1,
        openingCount: Math.round(480 / (seriesIndex + index + 1.5)),
        status: 'published',
      });
    }
  }
}
