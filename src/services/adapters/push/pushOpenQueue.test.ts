import { setImmediate as flushPromises } from 'node:timers/promises';
import { buildPushData } from '../../../../dev/phone/buildPushData';
import { installFakePhone } from '../../../../dev/phone/installFakePhone';

const EVENT_TYPE_DISMISSED = 0;
const EVENT_TYPE_PRESS = 1;

function setUpQueue(systemName) {
  const phone = installFakePhone(systemName);
  const queue = require('./pushOpenQueue').createPushOpenQueue();
  queue.registerBackgroundHandler();
  const openedIds = [];

  async function addListener() {
    const unsubscribe = queue.subscribe(message =>
      openedIds.push(message.notificationId),
    );
    await flushPromises();
    return unsubscribe;
  }

  return { phone, openedIds, addListener };
}

function buildPressEvent(notificationId, id = notificationId) {
  const notification = { id, data: buildPushData({ notificationId }) };
  return { type: EVENT_TYPE_PRESS, detail: { notification } };
}

describe('a notification that Notifee displayed', () => {
  it('reports a tap in the foreground', async () => {
    const { phone, openedIds, addListener } = setUpQueue('Android 13');
    await addListener();

    phone.emitForegroundEvent(buildPressEvent('a'));

    expect(openedIds).toEqual(['a']);
  });

  it('reports a tap in the background', async () => {
    const { phone, openedIds, addListener } = setUpQueue('Android 13');
    await addListener();

    await phone.emitBackgroundEvent(buildPressEvent('a'));

    expect(openedIds).toEqual(['a']);
  });

  it('keeps a background tap until a listener is added', async () => {
    const { phone, openedIds, addListener } = setUpQueue('Android 13');
    await phone.emitBackgroundEvent(buildPressEvent('a'));

    await addListener();

    expect(openedIds).toEqual(['a']);
  });

  it('reports the tap that launched the app', async () => {
    const { phone, openedIds, addListener } = setUpQueue('Android 13');
    phone.notifee.initialNotification = buildPressEvent('a').detail;

    await addListener();

    expect(openedIds).toEqual(['a']);
  });

  it('reports a launching tap once when it also arrives as an event', async () => {
    const { phone, openedIds, addListener } = setUpQueue('Android 13');
    phone.notifee.initialNotification = buildPressEvent('a').detail;
    await addListener();

    await phone.emitBackgroundEvent(buildPressEvent('a'));

    expect(openedIds).toEqual(['a']);
  });

  it('does not repeat the launching tap when the app remounts', async () => {
    const { phone, openedIds, addListener } = setUpQueue('Android 13');
    phone.notifee.initialNotification = buildPressEvent('a').detail;
    const unsubscribe = await addListener();

    unsubscribe();
    await addListener();

    expect(openedIds).toEqual(['a']);
  });

  it('reports a second tap on a summary that has a newer message', async () => {
    const { phone, openedIds, addListener } = setUpQueue('Android 13');
    await addListener();

    phone.emitForegroundEvent(buildPressEvent('b', 'summary-a'));
    phone.emitForegroundEvent(buildPressEvent('c', 'summary-a'));

    expect(openedIds).toEqual(['b', 'c']);
  });

  it('ignores a dismissal', async () => {
    const { phone, openedIds, addListener } = setUpQueue('Android 13');
    await addListener();

    phone.emitForegroundEvent({
      ...buildPressEvent('a'),
      type: EVENT_TYPE_DISMISSED,
    });

    expect(openedIds).toEqual([]);
  });
});

describe.each(['iOS', 'Android 7'])(
  'a native notification on %s',
  systemName => {
    it('reports a tap while the app runs', async () => {
      const { phone, openedIds, addListener } = setUpQueue(systemName);
      await addListener();

      phone.platformModule.emitTap(buildPushData({ notificationId: 'a' }));
      await flushPromises();

      expect(openedIds).toEqual(['a']);
    });

    it('reports the tap that launched the app', async () => {
      const { phone, openedIds, addListener } = setUpQueue(systemName);
      phone.platformModule.emitTap(buildPushData({ notificationId: 'a' }));

      await addListener();

      expect(openedIds).toEqual(['a']);
    });

    it('reports nothing to a removed listener', async () => {
      const { phone, openedIds, addListener } = setUpQueue(systemName);
      const unsubscribe = await addListener();

      unsubscribe();
      phone.platformModule.emitTap(buildPushData());
      await flushPromises();

      expect(openedIds).toEqual([]);
    });
  },
);
