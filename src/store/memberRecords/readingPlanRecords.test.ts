import { createSyncHandlers } from '../../../dev/testing/createSyncHandlers';
import { launchServices } from '../../../dev/testing/launchServices';
import { signInMember } from '../../../dev/testing/members';
import { getPlanStatus } from '../../domain/quran/readingPlan';
import {
  getReadingPlan,
  listPagesRead,
  savePageRead,
  saveReadingPlan,
} from './readingPlanRecords';

const TODAY = '2027-01-11';

async function launchSignedIn(handlers) {
  const app = await launchServices({ handlers });
  await signInMember(app);
  await app.services.recordSync.run();
  return app.services;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps the furthest page when a device that is behind writes later', async () => {
  const handlers = createSyncHandlers();
  const phone = await launchSignedIn(handlers);
  saveReadingPlan(phone.memberRecords, {
    startDate: TODAY,
    endDate: '2027-02-09',
    ramadanYear: null,
    initialPageCount: 0,
  });
  await phone.recordSync.run();
  const tablet = await launchSignedIn(handlers);

  savePageRead(phone.memberRecords, 40, TODAY);
  jest.advanceTimersByTime(10);
  savePageRead(tablet.memberRecords, 1, TODAY);
  await phone.recordSync.run();
  await tablet.recordSync.run();

  const plan = getReadingPlan(tablet.memberRecords);
  const pages = listPagesRead(tablet.memberRecords.getCollection('pageRead'));
  expect(getPlanStatus(plan, pages, TODAY, {}).readPageCount).toBe(40);
});
