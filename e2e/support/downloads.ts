import type { Phone } from './createPhone';
import type { Schemas } from '../../src/domain/api/schemas';

type SeriesDetail = Schemas['LessonSeriesDetail'];

export async function fetchSeries(
  apiUrl: string,
  title: string,
): Promise<SeriesDetail> {
  const listResponse = await fetch(`${apiUrl}/lessons`);
  const { items } = (await listResponse.json()) as {
    items: Schemas['LessonSeries'][];
  };
  const series = items.find((item) => item.title === title);
  if (!series) throw new Error(`No published series has the title ${title}`);
  const detailResponse = await fetch(`${apiUrl}/lessons/${series.id}`);
  return (await detailResponse.json()) as SeriesDetail;
}

export async function downloadSeries(
  phone: Phone,
  { id, title }: SeriesDetail,
): Promise<void> {
  await phone.openLink(`lessons/${id}`);
  await phone.pressButton(`Télécharger : ${title}`);
}
