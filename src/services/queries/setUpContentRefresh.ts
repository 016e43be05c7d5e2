import { focusManager } from '@tanstack/react-query';
import { MAIN_PACK_IDS } from '../../domain/packs/packId';
import { MINUTE_MS } from '../../domain/time/isoDate';
import { removeBackups } from '../../store/backups';
import type { CoreServices } from '../createCoreServices';
import type { DeviceService } from '../createDeviceService';
import { QUERY_KEY_PREFIX } from './createQueryStorage';
import { listSeriesQueries } from './lessonsQueries';
import { listPublicQueries } from './listPublicQueries';
import { createPackQuery } from './packQueries';

/** For the changes that the push connection does not announce. */
const REVALIDATION_INTERVAL_MS = 5 * MINUTE_MS;

/** Declares the public content, and when all stored content is revalidated. */
export function setUpContentRefresh(
  core: CoreServices,
  device: DeviceService,
): void {
  const { adapters, api, content, lifecycle, reportError } = core;

  content.addQueries(() => listPublicQueries(api));
  content.addQueries(() => listSeriesQueries(core));
  content.addQueries(() => MAIN_PACK_IDS.map((id) => createPackQuery(api, id)));

  lifecycle.addRefreshTask(async () => {
    // The manifest lists the device's partner requests only if it gets the device's token.
    await device.register().catch(reportError);
    await content.revalidate();
  });
  lifecycle.addRefreshTask(async (trigger) => {
    // 1.0.0 made these backups, which can hold a member's questions.
    if (trigger === 'launch')
      await removeBackups(adapters.storage, QUERY_KEY_PREFIX);
  });
  lifecycle.addForegroundService(() => {
    const timer = setInterval(() => {
      if (focusManager.isFocused()) void content.revalidate();
    }, REVALIDATION_INTERVAL_MS);
    return () => clearInterval(timer);
  });
}
