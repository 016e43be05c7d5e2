import { queryDatabase } from '../../server/dev/databases';
import { expect, test } from '../support/fixtures';
import { waitForCode } from '../support/mailInbox';
import { loseAccount, signInNewMember } from '../support/members';
import { fillQuestion } from '../support/questions';
import { fillDebts, saveFirstWill, startWill } from '../support/wills';

async function countRows({ databaseUrl }, { email }) {
  const { rows } = await queryDatabase(
    databaseUrl,
    `select
      (select count(*)::int from wills where user_id = users.id) as wills,
      (select count(*)::int from questions where user_id = users.id) as questions,
      (select count(*)::int from member_records where user_id = users.id) as records
    from users where email = $1`,
    [email],
  );
  return rows[0];
}

test('a member whose account a restore lost signs up again and loses nothing', async ({
  phone,
  page,
  backend,
}) => {
  const expectedCounts = { wills: 1, questions: 1, records: 1 };
  await phone.launch();
  const member = await signInNewMember(phone, backend);
  await phone.openLink('notifications');
  await page.getByRole('switch', { name: 'Pèlerinage' }).click();
  await phone.openLink('questions');
  await phone.pressButton('Poser une question');
  await fillQuestion(phone, 'Comment rattraper une prière manquée ?');
  await phone.pressButton('Envoyer la question');
  await startWill(phone);
  await fillDebts(phone, 'Aucune dette.');
  await saveFirstWill(phone);
  await expect.poll(() => countRows(backend, member)).toEqual(expectedCounts);
  await loseAccount(backend, member);

  await phone.restart();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Recréer mon compte' })
    .click();
  await page.getByLabel('Votre nom').fill(member.displayName);
  await page.getByLabel('Mot de passe', { exact: true }).fill(member.password);
  await phone.pressButton('Recevoir mon code');
  await page
    .getByLabel('Code à 6 chiffres')
    .fill(await waitForCode(backend, member.email));

  await expect.poll(() => countRows(backend, member)).toEqual(expectedCounts);
  await phone.openLink('will');
  await expect(
    page.getByRole('button', { name: 'Dettes, Rédigées' }),
  ).toBeVisible();
});
