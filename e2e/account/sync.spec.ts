import { expect, test } from '../support/fixtures';
import { createMember, signIn } from '../support/members';

const ADD = 'Ajouter aux favoris';
const REMOVE = 'Retirer des favoris';

/** The links of the episodes of a demo series. */
async function findEpisodeLinks({ apiUrl }) {
  const { items } = await (await fetch(`${apiUrl}/lessons`)).json();
  const { id } = items.find(({ title }) => title === 'Les bases de la foi');
  const { episodes } = await (await fetch(`${apiUrl}/lessons/${id}`)).json();
  return episodes.map((episode) => `lessons/${id}/${episode.id}`);
}

function getButton({ page }, name) {
  return page.getByRole('button', { name, exact: true });
}

async function playPastPosition({ page }, positionSec) {
  const audio = page.locator('audio');
  const getPosition = () => audio.evaluate((element) => element.currentTime);
  await expect.poll(getPosition, { intervals: [100] }).toBeGreaterThan(0);
  await audio.evaluate(
    (element, sec) => (element.currentTime = sec),
    positionSec,
  );
  await expect
    .poll(getPosition, { intervals: [100] })
    .toBeGreaterThan(positionSec + 0.5);
}

async function syncNow(phone) {
  await phone.openLink('account');
  await expect(
    phone.page.getByText('Vos données sont sauvegardées'),
  ).toBeVisible();
}

test('two phones end with the same bookmarks and lesson progress', async ({
  phone,
  addPhone,
  backend,
}) => {
  const otherPhone = await addPhone();
  const [member, [firstEpisode, secondEpisode]] = await Promise.all([
    createMember(backend),
    findEpisodeLinks(backend),
    phone.launch(),
    otherPhone.launch(),
  ]);

  await test.step('a visitor bookmarks and starts an episode, then signs in', async () => {
    await phone.openLink(firstEpisode);
    await getButton(phone, ADD).click();
    await phone.pressButton(/^Écouter/);
    await playPastPosition(phone, 12);
    await getButton(phone, 'Pause').first().click();
    await phone.waitUntilStored(/"positionSec":1\d/);
    await signIn(phone, member);
    await syncNow(phone);
  });

  await test.step('the other phone receives both', async () => {
    await signIn(otherPhone, member);
    await otherPhone.openLink(firstEpisode);
    await expect(getButton(otherPhone, REMOVE)).toBeVisible();
    await expect(otherPhone.page.getByText(/Audio · reste/)).toBeVisible();
  });

  await test.step('it removes that bookmark and adds another, offline', async () => {
    await otherPhone.setState({ isOnline: false });
    await getButton(otherPhone, REMOVE).click();
    await otherPhone.openLink(secondEpisode);
    await getButton(otherPhone, ADD).click();
    await otherPhone.setState({ isOnline: true });
    await syncNow(otherPhone);
  });

  await test.step('the first phone follows at its next launch', async () => {
    await phone.restart();
    await phone.openLink(secondEpisode);
    await expect(getButton(phone, REMOVE)).toBeVisible();
    await phone.openLink(firstEpisode);
    await expect(getButton(phone, ADD)).toBeVisible();
    await expect(phone.page.getByText(/Audio · reste/)).toBeVisible();
  });
});
