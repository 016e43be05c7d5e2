import { expect, test } from './support/fixtures';
import { answerQuestion, answerQuestions } from './support/quiz';

test.use({ hasTouch: true });

test('a double tap on the last answer’s button leaves the quiz result in view', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openLink('quiz');
  await phone.pressButton(/^La prière/);
  await answerQuestions(phone, Array(9).fill(true));
  await answerQuestion(phone, true);
  const button = page.getByRole('button', { name: 'Voir le résultat' });
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  const position = { x: x + width * 0.75, y: y + height / 2 };
  const session = await page.context().newCDPSession(page);

  // Explicit times, so that a slow machine does not turn it into two separate taps.
  const startSec = Date.now() / 1000;
  for (const timestamp of [startSec, startSec + 0.25]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [position],
      timestamp,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: timestamp + 0.05,
    });
  }

  await expect(page.getByRole('button', { name: 'Terminer' })).toBeVisible();
});
