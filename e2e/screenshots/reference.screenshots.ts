import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { answerQuestion, answerQuestions } from '../support/quiz';

test('Names of God', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('names');
  await captureScreen(page, 'names/list');
  await phone.pressButton('Tout écouter');
  await captureScreen(page, 'names/playing');
  await phone.restart();
  await phone.openLink('names/2');
  await captureScreen(page, 'names/detail');
  await phone.openLink('names/85');
  await captureScreen(page, 'names/long-name');
});

test('Glossary', async ({ phone, page }) => {
  await phone.launch({ isOnline: false });
  await phone.openLink('glossary');
  await captureScreen(page, 'glossary/offline');
  await phone.setState({ isOnline: true });
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, 'glossary/index');
  await page.getByRole('radio', { name: 'D', exact: true }).click();
  await captureScreen(page, 'glossary/initial');
  await page.getByRole('searchbox').fill('ablutions');
  await captureScreen(page, 'glossary/search');
  await page.getByRole('searchbox').fill('xyz');
  await captureScreen(page, 'glossary/no-results');
});

test('Arabic', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('arabic');
  await captureScreen(page, 'arabic/alphabet');
  await phone.pressButton('Lettre Hāʾ');
  await captureScreen(page, 'arabic/letter');
  await phone.openLink('arabic/letters/10');
  await captureScreen(page, 'arabic/non-joining-letter');
  await phone.pressButton('Retour');
  await page.getByText('Vocabulaire').click();
  await captureScreen(page, 'arabic/lists');
  await phone.pressButton(/Salutations/);
  await captureScreen(page, 'arabic/words');
  await phone.pressButton('Réviser avec les cartes');
  await captureScreen(page, 'arabic/card-front');
  await phone.pressButton(/voir la traduction/);
  await captureScreen(page, 'arabic/card-back');
  await phone.pressButton('À revoir');
  for (let index = 0; index < 16; index += 1) {
    await phone.pressButton('Je savais');
  }
  await captureScreen(page, 'arabic/review-summary');
});

test('Quiz', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('quiz');
  await phone.pressButton('Historique');
  await captureScreen(page, 'quiz/history-empty');
  await phone.pressButton('Choisir un thème');
  await phone.pressButton(/^La prière/);
  await answerQuestions(phone, [true, true, false]);
  await captureScreen(page, 'quiz/question');
  await answerQuestion(phone, true);
  await captureScreen(page, 'quiz/correct');
  await phone.pressButton('Question suivante');
  await answerQuestion(phone, false);
  await captureScreen(page, 'quiz/incorrect');
  await phone.pressButton('Retour');
  await captureScreen(page, 'quiz/leave');
  await phone.pressButton('Continuer le quiz');
  await phone.pressButton('Question suivante');
  await answerQuestions(phone, [true, false, true, true, true]);
  await captureScreen(page, 'quiz/result');
  await phone.pressButton('Terminer');
  await captureScreen(page, 'quiz/themes');
  await phone.pressButton('Historique');
  await captureScreen(page, 'quiz/history');
});
