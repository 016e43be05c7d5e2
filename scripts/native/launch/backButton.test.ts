import assert from 'node:assert/strict';
import { it } from 'node:test';
import { launchPhone } from './launchPhone';
import { startCardReview } from './startCardReview';

const EXIT = 'DeviceEventManager.invokeDefaultBackPressHandler';

async function startQuiz(test) {
  const phone = await launchPhone(test, 'android');
  phone.openLink('quiz');
  await phone.press(/La prière/);
  await phone.waitForText(/Question suivante/);
  // The line after the question is its first option.
  const [, option] = /[?…]\n(.+)/.exec(phone.getScreenText());
  await phone.press(option);
  return phone;
}

it('leaves the app from Home', async (test) => {
  const phone = await launchPhone(test, 'android');

  phone.pressBack();

  await phone.waitForCall(EXIT);
});

it('returns to the previous screen', async (test) => {
  const phone = await launchPhone(test, 'android');
  phone.openLink('about');
  await phone.waitUntil(
    'the About screen',
    () => !/Favoris|Saint-Denis/.test(phone.getScreenText()),
  );

  phone.pressBack();

  await phone.waitForText(/Favoris/);
  assert.deepEqual(phone.listCalls(EXIT), []);
});

it('asks before it leaves a quiz', async (test) => {
  const phone = await startQuiz(test);

  phone.pressBack();

  await phone.waitForText(/Quitter le quiz/);
});

it('closes that prompt at the next press, and keeps the quiz', async (test) => {
  const phone = await startQuiz(test);
  phone.pressBack();
  await phone.waitForText(/Quitter le quiz/);

  phone.pressBack();

  await phone.waitUntil(
    'the prompt to close',
    () => !/Quitter le quiz/.test(phone.getScreenText()),
  );
  assert.match(phone.getScreenText(), /Question suivante/);
});

it('leaves a card review without an answer at once', async (test) => {
  const phone = await startCardReview(test, 'android');

  phone.pressBack();

  await phone.waitForText(/Réviser avec les cartes/);
});

it('asks before it leaves a card review with an answer', async (test) => {
  const phone = await startCardReview(test, 'android');
  await phone.press('Je savais');
  await phone.waitForText(/Carte 2 sur 2/);

  phone.pressBack();

  await phone.waitForText(/Quitter la révision/);
});

it('asks before it discards the typed times of a mosque', async (test) => {
  const phone = await launchPhone(test, 'android');
  phone.openLink('prayer-settings');
  await phone.press(/Comme ma mosquée/);
  await phone.typeText(/Fajr/, '648');

  phone.pressBack();

  await phone.waitForText(/Abandonner ces heures/);
});

it('closes the sheet of a reminder, and stays on the prayer times', async (test) => {
  const phone = await launchPhone(test, 'android');
  phone.openLink('prayer-times');
  await phone.press(/^Rappel de Fajr/);
  await phone.waitForText(/Prévenir aussi avant/);

  phone.pressBack();

  await phone.waitUntil(
    'the sheet to close',
    () => !/Prévenir aussi avant/.test(phone.getScreenText()),
  );
  assert.doesNotMatch(phone.getScreenText(), /Favoris/);
});

it('asks before it discards a typed question', async (test) => {
  const phone = await launchPhone(test, 'android');
  phone.openLink('questions');
  await phone.press(/Poser une question/);
  await phone.typeText(/Votre question/, 'Une question en cours');

  phone.pressBack();

  await phone.waitForText(/Abandonner cette question/);
});

it('asks before it discards an edit of the will', async (test) => {
  const phone = await launchPhone(test, 'android');
  phone.openLink('will');
  await phone.press(/Déverrouiller/);
  await phone.waitForText(/Annuler/);
  await phone.press(/Déverrouiller/);
  await phone.press('Plus tard');
  await phone.press(/^\W*Dettes/);
  await phone.typeText(/Vos dettes/, 'Une nouvelle dette');

  phone.pressBack();

  await phone.waitForText(/Quitter sans enregistrer/);
});
