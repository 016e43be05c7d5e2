import { createTestPlayer } from '../../../dev/testing/createTestPlayer';
import { createTrack } from '../../../dev/testing/factories/lessons';
import { OTHER_MEMBER, signInMember } from '../../../dev/testing/members';

beforeEach(() => jest.useFakeTimers());

async function playAsMember() {
  const test = await createTestPlayer();
  await signInMember(test);
  await test.playQueue([createTrack('1')]);
  test.emitProgress(754);
  return test;
}

it('empties the player at sign-out', async () => {
  const { services, getState } = await playAsMember();

  await services.session.signOut();

  expect(getState().track).toBeNull();
});

it('does not save a member’s position as the next member’s', async () => {
  const test = await playAsMember();

  await test.services.session.signOut();
  test.player.pause();
  await signInMember(test, OTHER_MEMBER);

  expect(test.getSaved('1')).toBeUndefined();
});

it('keeps playing when a visitor signs in', async () => {
  const test = await createTestPlayer();
  await test.playQueue([createTrack('1')]);

  await signInMember(test);

  expect(test.getState().track?.id).toBe('1');
});
