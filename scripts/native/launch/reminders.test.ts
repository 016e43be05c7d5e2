import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { it } from 'node:test';
import { LAUNCH_TIME_MS } from '../../../dev/native/launchBundle';
import { launchPhone } from './launchPhone';

const SCHEDULE = 'NotifeeApiModule.createTriggerNotification';
const DAY_MS = 86_400_000;
const SET_EXACT_AND_ALLOW_WHILE_IDLE = 3;
const SET_ALARM_CLOCK = 4;

/** A background fetch finishes after the reminders have been scheduled. */
async function listReminders(test, platform) {
  const phone = await launchPhone(test, platform);
  await phone.waitForCall('RNBackgroundFetch.configure');
  phone.emitEvent('fetch', { taskId: 'fetch-task' });
  await phone.waitForCall('RNBackgroundFetch.finish');
  const reminders = phone
    .listCalls(SCHEDULE)
    .map(([notification, trigger]) => ({ ...notification, trigger }));
  return {
    phone,
    reminders: [
      ...new Map(reminders.map((reminder) => [reminder.id, reminder])).values(),
    ],
  };
}

async function scheduleAlarm(test, platform) {
  const phone = await launchPhone(test, platform);
  phone.openLink('prayer-times');
  await phone.press(/^Rappel de Fajr/);
  await phone.press(/Réveil$/);
  const [alarm, trigger] = await phone.waitUntil('an alarm', () =>
    phone
      .listCalls(SCHEDULE)
      .find(
        ([{ android, ios }]) =>
          (android?.channelId ?? ios.threadId) === 'prayerAlarm',
      ),
  );
  return { phone, alarm, trigger };
}

for (const [platform, maxCount] of [
  ['android', 50],
  ['ios', 64],
]) {
  it(`${platform}: schedules 7 days of reminders within the system's limit`, async (test) => {
    const { reminders } = await listReminders(test, platform);

    assert.ok(reminders.length <= maxCount, `${reminders.length} reminders`);
    assert.ok(
      reminders.some(
        ({ trigger }) => trigger.timestamp > LAUNCH_TIME_MS + 6 * DAY_MS,
      ),
    );
  });
}

it('android: schedules exact alarms that fire while the phone is idle', async (test) => {
  const { reminders } = await listReminders(test, 'android');

  const types = new Set(
    reminders.map(({ trigger }) => trigger.alarmManager.type),
  );
  assert.deepEqual([...types], [SET_EXACT_AND_ALLOW_WHILE_IDLE]);
});

it('android: creates the channel of a reminder, with a sound that the app ships', async (test) => {
  const { phone, reminders } = await listReminders(test, 'android');

  const [channel] = phone
    .listCalls('NotifeeApiModule.createChannel')
    .find(([{ id }]) => id === reminders[0].android.channelId);
  assert.ok(existsSync(`android/app/src/main/res/raw/${channel.sound}.wav`));
});

it('ios: lets a reminder through a Focus', async (test) => {
  const { reminders } = await listReminders(test, 'ios');

  assert.equal(reminders[0].ios.interruptionLevel, 'timeSensitive');
});

it('android: schedules an alarm as an alarm clock', async (test) => {
  const { trigger } = await scheduleAlarm(test, 'android');

  assert.equal(trigger.alarmManager.type, SET_ALARM_CLOCK);
});

it('android: loops the sound of an alarm for 10 minutes', async (test) => {
  const { alarm } = await scheduleAlarm(test, 'android');

  const { loopSound, timeoutAfter } = alarm.android;
  assert.deepEqual(
    { loopSound, timeoutAfter },
    { loopSound: true, timeoutAfter: 600_000 },
  );
});

it('android: stops an alarm from its notification, without opening the app', async (test) => {
  const { alarm } = await scheduleAlarm(test, 'android');

  const { actions, autoCancel } = alarm.android;
  assert.deepEqual(
    { actions, autoCancel },
    {
      actions: [{ title: 'Arrêter', pressAction: { id: 'stop' } }],
      autoCancel: true,
    },
  );
});

it('ios: gives an alarm a sound that the app ships', async (test) => {
  const { alarm } = await scheduleAlarm(test, 'ios');

  assert.equal(alarm.ios.sound, 'prayer_alarm.wav');
});

it('ios: registers the category that stops an alarm', async (test) => {
  const { phone, alarm } = await scheduleAlarm(test, 'ios');

  const [categories] = await phone.waitForCall(
    'NotifeeApiModule.setNotificationCategories',
  );
  const category = categories.find(({ id }) => id === alarm.ios.categoryId);
  assert.equal(category.actions[0].title, 'Arrêter');
});
