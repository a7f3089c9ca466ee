import { buildIncident } from '../../../../dev/fixtures/buildIncident';
import { buildPushData } from '../../../../dev/phone/buildPushData';
import { installFakePhone } from '../../../../dev/phone/installFakePhone';

const IMPORTANCE_HIGH = 4;
const GROUP_ALERT_CHILDREN = 2;

/** Delivers `data` as DisplayPushService.kt does: through the task in index.js. */
async function deliverPush(data) {
  const phone = installFakePhone('Android 13');
  require('../../../../index');
  await phone.runHeadlessTask('DisplayPush', data);

  const { notifications, channels } = phone.notifee;
  const [notification] = notifications;
  const channel = channels.get(notification?.android.channelId);
  return { notifications, notification, channel };
}

it('shows the title and body under the incident id', async () => {
  const { notifications } = await deliverPush(buildPushData());

  expect(notifications).toMatchObject([
    {
      id: 'incident-1',
      title: 'Prio 2 · Buitenbrand',
      body: 'Tammingasingel, Winsum',
    },
  ]);
});

it.each([
  ['station', 'alarm_station_v1', 'tone_station'],
  ['fire', 'alarm_fire_v1', 'tone_fire'],
  ['general', 'alarm_general_v1', 'tone_general'],
  ['pager', 'alarm_pager_v1', 'tone_pager'],
])('sounds the %s tone on channel %s', async (tone, id, sound) => {
  const { channel } = await deliverPush(buildPushData({ tone }));

  expect(channel).toMatchObject({ id, sound, importance: IMPORTANCE_HIGH });
});

it('shows a silent push without sound or vibration', async () => {
  const { channel } = await deliverPush(buildPushData({ tone: 'silent' }));

  expect(channel.sound).toBeUndefined();
  expect(channel.vibration).toBe(false);
});

it('names the channel as the tone picker does', async () => {
  const { channel } = await deliverPush(buildPushData({ tone: 'station' }));

  expect(channel.name).toBe('Kazernealarm');
});

it('launches the app on a tap', async () => {
  const { notification } = await deliverPush(buildPushData());

  expect(notification.android.pressAction.launchActivity).toBe('default');
});

it('keeps the push data for the tap', async () => {
  const data = buildPushData();

  const { notification } = await deliverPush(data);

  expect(notification.data).toEqual(data);
});

it('shows the time of the dispatch', async () => {
  const dispatchedAt = '2026-03-01T20:50:00.000Z';
  const incident = JSON.stringify(buildIncident({ dispatchedAt }));

  const { notification } = await deliverPush(buildPushData({ incident }));

  expect(notification.android.timestamp).toBe(Date.parse(dispatchedAt));
});

it('keeps markup and line breaks in a message as text', async () => {
  const { notification } = await deliverPush(
    buildPushData({ title: 'Letsel <b>', body: 'B&B\nWinsum' }),
  );

  expect(notification).toMatchObject({
    title: 'Letsel &lt;b&gt;',
    body: 'B&amp;B<br>Winsum',
  });
});

it('stacks a follow-up under a summary that makes no sound', async () => {
  const { notifications } = await deliverPush(
    buildPushData({ notificationId: 'incident-2', threadId: 'incident-1' }),
  );

  expect(notifications.map(({ android }) => android)).toMatchObject([
    { groupId: 'incident-1', groupSummary: false },
    {
      groupId: 'incident-1',
      groupSummary: true,
      groupAlertBehavior: GROUP_ALERT_CHILDREN,
    },
  ]);
});

it('shows a test alarm, which has no incident', async () => {
  const data = buildPushData();
  delete data.incident;

  const { notifications } = await deliverPush(data);

  expect(notifications).toHaveLength(1);
});

it.each([
  ['an unreadable incident', { incident: '{"id":1}' }],
  ['an empty body', { body: '' }],
])('shows a push with %s', async (_, overrides) => {
  const { notifications } = await deliverPush(buildPushData(overrides));

  expect(notifications).toHaveLength(1);
});

it('ignores data that is not a Torenwacht push', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  const { notifications } = await deliverPush({ campaign: 'spring' });

  expect(notifications).toEqual([]);
});
