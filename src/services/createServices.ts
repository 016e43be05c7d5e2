import type { PlatformAdapters } from '../platform/PlatformAdapters';
import { createChecklistStore } from '../store/checklistStore';
import { createInvocationStore } from '../store/invocationStore';
import { createProcedureSettingsStore } from '../store/procedureSettingsStore';
import { isTopicEnabled } from '../store/memberRecords/accessors';
import { createMemberRecords } from '../store/memberRecords/createMemberRecords';
import { createQuranReaderStore } from '../store/quranReaderStore';
import { createRecordSync } from '../sync/createRecordSync';
import { createOutbox } from '../sync/outbox/createOutbox';
import { createPrayerSettingsStore } from '../store/prayerSettingsStore';
import {
  createCoreServices,
  type CoreConfig,
  type CoreServices,
} from './createCoreServices';
import { createDeviceService, type DeviceService } from './createDeviceService';
import { createMediaServices } from './createMediaServices';
import { createPartnerRequestService } from './partners/createPartnerRequestService';
import { createHijriCalendarStore } from './createHijriCalendarStore';
import { createPdfSharing } from './createPdfSharing';
import { createLocationService } from './createLocationService';
import { createOpeningCounter } from './createOpeningCounter';
import { setUpCoverPrefetch } from './news/setUpCoverPrefetch';
import { createImageCache } from './images/createImageCache';
import { createSocketPushGateway } from './push/createSocketPushGateway';
import type { PushGateway } from './push/PushGateway';
import { setUpPush } from './push/setUpPush';
import { setUpContentRefresh } from './queries/setUpContentRefresh';
import { createQuestionService } from './questions/createQuestionService';
import { createMemberDrafts } from './session/createMemberDrafts';
import { createSessionService } from './session/createSessionService';
import { setUpDeviceLink } from './session/setUpDeviceLink';
import { createInvocationReminders } from './reminders/createInvocationReminders';
import { createWakeLock } from './createWakeLock';
import { createReadingPlanReminders } from './reminders/createReadingPlanReminders';
import { createReminderService } from './reminders/createReminderService';
import { createWillService } from './will/createWillService';

export interface ServicesConfig extends CoreConfig {
  createPushGateway?: (
    core: CoreServices,
    device: DeviceService,
  ) => PushGateway;
}

export type Services = ReturnType<typeof createServices>;

/** Builds every store and service once, outside React, so that background handlers share them. */
export function createServices(
  adapters: PlatformAdapters,
  { createPushGateway = createSocketPushGateway, ...config }: ServicesConfig,
) {
  const core = createCoreServices(adapters, config);
  const device = createDeviceService(core, () => pushGateway.register());
  const pushGateway: PushGateway = createPushGateway(core, device);
  setUpContentRefresh(core, device);
  const imageCache = createImageCache(core);
  setUpCoverPrefetch(core, imageCache);

  const session = createSessionService(core);
  setUpDeviceLink(core, session, device);
  const outbox = createOutbox(core, session);
  const draftStore = createMemberDrafts(core, session);
  const memberRecords = createMemberRecords(core.storeContext);
  const recordSync = createRecordSync(core, session, memberRecords);
  setUpPush(core, pushGateway, (topic) => {
    // After an offline sign-out, the server sends private messages until the device is unlinked.
    if (topic === 'questions' && session.getStatus() === 'visitor')
      return false;
    return isTopicEnabled(memberRecords, topic);
  });

  const pdfSharing = createPdfSharing(core);
  const prayerSettingsStore = createPrayerSettingsStore(core.storeContext);
  const hijriCalendarStore = createHijriCalendarStore(
    core,
    prayerSettingsStore,
  );
  const reminders = createReminderService(
    core,
    prayerSettingsStore,
    hijriCalendarStore,
  );

  const invocationStore = createInvocationStore(core.storeContext);
  reminders.addSource(createInvocationReminders(invocationStore));

  const media = createMediaServices(core, memberRecords, session.store);
  const quranReaderStore = createQuranReaderStore(core.storeContext);
  reminders.addSource(
    createReadingPlanReminders(
      memberRecords,
      quranReaderStore,
      hijriCalendarStore,
    ),
  );

  return {
    ...core,
    ...media,
    checklistStore: createChecklistStore(core.storeContext),
    prayerSettingsStore,
    hijriCalendarStore,
    location: createLocationService(core, prayerSettingsStore),
    reminders,
    device,
    invocationStore,
    procedureSettingsStore: createProcedureSettingsStore(core.storeContext),
    imageCache,
    openings: createOpeningCounter(core, device, media.player),
    memberRecords,
    outbox,
    draftStore,
    partnerRequests: createPartnerRequestService({
      core,
      device,
      session,
      outbox,
      draftStore,
    }),
    questions: createQuestionService(core, session, outbox),
    quranReaderStore,
    recordSync,
    session,
    pdfSharing,
    pushGateway,
    wakeLock: createWakeLock(adapters.keepAwake),
    will: createWillService(core, session, pdfSharing),
  };
}
