import {
  getRestartOptions,
  launchServices,
} from '../../../dev/testing/launchServices';
import { MEMBER, signInMember } from '../../../dev/testing/members';

it('keeps the token when the stored session cannot be read', async () => {
  const previous = await launchServices({
    handlers: { 'GET /guide': { items: [] } },
  });
  await signInMember(previous);
  const { storage, secureStorage } = previous.adapters;
  storage.getItem = () => Promise.reject(new Error('Storage is locked'));
  const { services } = await launchServices(getRestartOptions(previous));

  await services.api.get('/guide');

  expect(await secureStorage.getItem('sessionToken')).toBe(
    `token-${MEMBER.id}`,
  );
});
