import { it } from 'node:test';
import { startCardReview } from './startCardReview';

it('ignores a second tap after 200 ms', async (test) => {
  const phone = await startCardReview(test, 'android');
  await phone.tap('Je savais', 1000);

  await phone.tap('Je savais', 1200);

  // A second answer would have ended the review, and removed this button.
  await phone.press('À revoir');
  await phone.waitForText(/À revoir · carte 1 sur 1/);
});

it('accepts a second tap after 500 ms', async (test) => {
  const phone = await startCardReview(test, 'android');
  await phone.tap('Je savais', 1000);

  await phone.tap('Je savais', 1500);

  await phone.waitForText(/Liste révisée/);
});
