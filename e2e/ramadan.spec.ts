import { expect, test } from './support/fixtures';
import { expectHomeCard, launchWithPlace } from './support/home';
import { chooseFajrReminder } from './support/prayerTimes';

test('a Ramadan day runs from the suhur alarm to the iftar invocation', async ({
  phone,
  page,
}) => {
  const jumpTo = async (time: string): Promise<void> => {
    const now = await page.evaluate(() => Date.now());
    await page.clock.fastForward(Date.parse(`2027-02-15T${time}+01:00`) - now);
  };
  const getLastNotification = async () =>
    (await phone.getState()).shownNotifications.at(-1);
  await page.clock.install();
  await launchWithPlace(phone, '2027-02-15T04:00+01:00');
  await phone.pressButton(/Fin du suhur/);
  await chooseFajrReminder(page, 'Réveil');
  await phone.pressButton(/^Augmenter/);
  await expect(
    page.getByText(/^Aujourd’hui à .*, pour le suhur/),
  ).toBeVisible();
  await phone.pressButton('Terminé');
  await phone.pressButton('Retour');

  await jumpTo('06:02');
  await expect.poll(getLastNotification).toMatchObject({
    title: 'Fin du suhur dans 5\u00a0min',
    channel: 'prayerAlarm',
  });

  await jumpTo('12:00');
  await expect(page.getByText(/^Iftar \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByText('Jour 8 sur 30')).toBeVisible();

  await jumpTo('18:05');
  await expect
    .poll(getLastNotification)
    .toMatchObject({ title: expect.stringMatching(/^Iftar/) });
  await expectHomeCard(phone, 'L’invocation de l’iftar');
  await phone.pressButton('L’invocation de l’iftar');
  await expect(page.getByText(/La soif est/)).toBeInViewport();
});
