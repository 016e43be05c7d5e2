import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { answerQuestion, answerQuestions } from '../support/quiz';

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
