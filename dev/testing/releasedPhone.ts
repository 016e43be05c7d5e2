import { rejectEmptyValues } from '../device/storageLimits';
import { createMemoryFileSystem } from '../memory/createMemoryFileSystem';
import { createMemoryStorage } from '../memory/createMemoryStorage';
import type { TestOptions } from './createTestServices';
import phone from './release/phone-1.0.0.json';

/** The time at which the fixture was recorded. */
export const RELEASED_PHONE_TIME = new Date('2027-01-11T01:51:00Z');

/**
 * An offline phone with the storage, keychain and files that version 1.0.0 wrote. Its member's
 * rows are in `server/test/release/database-1.0.0.sql`. Never edit the fixture.
 */
export function createReleasedPhone(): Required<
  Pick<TestOptions, 'adapters' | 'deviceState'>
> {
  const fileSystem = createMemoryFileSystem();
  for (const [path, file] of Object.entries(phone.files)) {
    fileSystem.files.set(path, file);
  }
  return {
    adapters: {
      fileSystem,
      storage: createMemoryStorage(phone.storage),
      secureStorage: rejectEmptyValues(createMemoryStorage(phone.keychain)),
    },
    deviceState: { isOnline: false },
  };
}
