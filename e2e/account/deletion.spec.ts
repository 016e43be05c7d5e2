import { randomUUID } from 'node:crypto';
import { queryDatabase } from '../../server/dev/databases';
import { expect, test } from '../support/fixtures';
import { signInNewMember } from '../support/members';
import { playPrayerQuiz } from '../support/quiz';
import { fillDebts, saveFirstWill, startWill } from '../support/wills';

async function countMemberRows({ databaseUrl }, member) {
  const { rows } = await queryDatabase(
    databaseUrl,
    `select
      (select count(*)::int from wills where user_id = $1) as wills,
      (select count(*)::int from questions where user_id = $1) as questions,
      (select count(*)::int from member_records where user_id = $1 and kind = 'bookmark') as bookmarks,
      (select count(*)::int from member_records where user_id = $1 and kind = 'attempt') as attempts`,
    [member.id],
  );
  return rows[0];
}

test('acceptance 12: deleting the account removes the will, questions, bookmarks and attempts', async ({
  phone,
  page,
  request,
  backend,
}) => {
  await phone.launch();
  const member = await signInNewMember(phone, backend);
  const questionId = randomUUID();
  await request.post(`${backend.apiUrl}/questions`, {
    headers: { Authorization: `Bearer ${member.token}` },
    data: {
      id: questionId,
      topic: 'prayer',
      text: 'Comment rattraper une prière manquée ?',
    },
  });
  await phone.openLink('quran/112');
  await page
    .getByRole('button', { name: 'Ajouter aux favoris' })
    .first()
    .click();
  await playPrayerQuiz(phone, 7);
  await startWill(phone);
  await fillDebts(phone, 'Aucune dette.');
  await saveFirstWill(phone);
  await expect
    .poll(() => countMemberRows(backend, member))
    .toEqual({ wills: 1, questions: 1, bookmarks: 1, attempts: 1 });

  await phone.openLink('account');
  await phone.pressButton('Supprimer mon compte');
  await page.getByLabel('Mot de passe', { exact: true }).fill(member.password);
  await phone.pressButton('Supprimer définitivement');

  await expect
    .poll(() => countMemberRows(backend, member))
    .toEqual({ wills: 0, questions: 0, bookmarks: 0, attempts: 0 });
  await expect
    .poll(() => page.evaluate(() => window.preview.readStorage()))
    .not.toMatch(new RegExp(`${member.id}|${questionId}|ciphertext`));
  await phone.openLink('will');
  await expect(page.getByText('Un testament rien qu’à vous')).toBeVisible();
  const { rowCount } = await queryDatabase(
    backend.databaseUrl,
    'select from questions where id = $1',
    [questionId],
  );
  expect(rowCount).toBe(0);
});

test('another phone of a deleted account erases its will', async ({
  phone,
  page,
  request,
  backend,
}) => {
  await phone.launch();
  const member = await signInNewMember(phone, backend);
  await startWill(phone);
  await fillDebts(phone, 'Aucune dette.');
  await saveFirstWill(phone);
  await request.delete(`${backend.apiUrl}/account`, {
    headers: { Authorization: `Bearer ${member.token}` },
    data: { password: member.password },
  });

  await phone.restart();

  await expect(page.getByText('Votre compte est supprimé.')).toBeVisible();
  expect(await page.evaluate(() => window.preview.readStorage())).not.toContain(
    'ciphertext',
  );
});
