import { testLogins } from '../../server/dev/testLogins';
import { createStaffApi } from './createStaffApi';
import { createMember } from './members';
import { postQuestion } from './questions';
import type { Backend } from './startBackend';

/** Gives the demo scholar a new question, and returns its id. */
export async function assignQuestion(
  backend: Backend,
  text: string,
  options?: { isPublic: boolean },
): Promise<string> {
  const id = await postQuestion(
    backend,
    await createMember(backend),
    text,
    options,
  );
  const api = await createStaffApi(backend.apiUrl);
  const response = await api.get('/staff/users', {
    params: { q: testLogins.scholar.email },
  });
  const { items } = (await response.json()) as { items: { id: string }[] };
  await api.put(`/staff/questions/${id}`, {
    data: { scholarId: items[0]?.id, version: 1 },
  });
  return id;
}
