import type supertest from 'supertest';
import type { Context } from '../src/context.js';
import { createSignedInUser } from './factories.js';

/** Publishes an item with a notification, through the server of `request`. */
export async function publishNews(
  context: Context,
  request: supertest.Agent,
  title = 'Collecte',
): Promise<void> {
  const editor = await createSignedInUser(context, 'editor');
  await request
    .post('/staff/news')
    .set(editor.headers)
    .send({
      category: 'alms',
      title,
      body: 'Samedi.',
      status: 'published',
      shouldNotify: true,
    })
    .expect(201);
}

/** Returns undefined when the request fails. */
export async function listNewsTitles(
  request: supertest.Agent,
): Promise<string[] | undefined> {
  const { body } = await request.get('/news');
  return (body as { items?: { title: string }[] }).items?.map(
    ({ title }) => title,
  );
}
