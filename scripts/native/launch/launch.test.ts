import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { createEmptyState } from '../../../dev/native/nativeStates';
import { PLATFORMS } from '../commands';
import { launchPhone, startProcess } from './launchPhone';

const ROUTE_DIRECTORY = 'src/navigation/routes';

/** Items of the released phone. Any other parameter is 1, and its screen may show that the item is missing. */
const SERIES_ID = '133d5b65-0f7d-472b-8001-6c33c879bcb8';
const STORED_ITEM_LINKS = [
  'news/03b41c15-26c1-4117-b18a-aaa752013a4b',
  `lessons/${SERIES_ID}`,
  `lessons/${SERIES_ID}/0c028aa5-f573-4566-b8d4-8974ba492127`,
  'quran/112',
  'travel/MA',
];

const routeLinks = readdirSync(ROUTE_DIRECTORY)
  .flatMap(
    (name) =>
      readFileSync(`${ROUTE_DIRECTORY}/${name}`, 'utf8').match(
        /(?<=path: ')[^']+/g,
      ) ?? [],
  )
  .map((path) => path.replace(/\/:\w+\?/g, '').replace(/:\w+/g, '1'));

it('finds the links of the routes', () => {
  assert.ok(routeLinks.includes('prayer-times'));
});

for (const platform of PLATFORMS) {
  describe(platform, () => {
    it('opens Home on a new phone', async (test) => {
      const phone = await launchPhone(test, platform, createEmptyState());

      await phone.waitForText(/Choisir ma ville/);
    });

    it('opens Home when the server is unreachable', async (test) => {
      const phone = await launchPhone(test, platform, {
        ...createEmptyState(),
        isOnline: true,
      });

      await phone.waitForCall('Networking.sendRequest');
      await phone.waitForText(/Hors ligne/);
    });

    it('opens Home with the data of version 1.0.0', async (test) => {
      const phone = await launchPhone(test, platform);

      await phone.waitForText(/Saint-Denis[^]*Collecte d’hiver/);
    });

    for (const link of [...routeLinks, ...STORED_ITEM_LINKS]) {
      it(`opens oulfa://${link}`, async (test) => {
        const phone = await launchPhone(test, platform);

        phone.openLink(link);

        const hasLabel = (label) =>
          phone.renderer
            .listVisibleViews()
            .some(({ props }) => label.test(props.accessibilityLabel));
        await phone.waitUntil(
          'a loaded screen other than Home',
          () => hasLabel(/^(Retour|Fermer)$/) && !hasLabel(/^Chargement$/),
        );
      });
    }

    it('finishes a background fetch', async (test) => {
      const phone = await launchPhone(test, platform);
      await phone.waitForCall('RNBackgroundFetch.configure');

      phone.emitEvent('fetch', { taskId: 'fetch-task' });

      assert.deepEqual(await phone.waitForCall('RNBackgroundFetch.finish'), [
        'fetch-task',
      ]);
    });
  });
}

it('schedules reminders in an Android background fetch without an activity', async (test) => {
  const phone = startProcess(test, 'android');

  phone.startHeadlessTask('BackgroundFetch', { taskId: 'fetch-task' });

  await phone.waitForCall('RNBackgroundFetch.finish');
  assert.notEqual(
    phone.listCalls('NotifeeApiModule.createTriggerNotification').length,
    0,
  );
});
