import { Pool } from 'pg';
import { createRecordingSender } from '../dev/push/recordingSender';
import { waitForEmptyQueues } from '../server/test/push/waitForEmptyQueues';
import {
  APPINGEDAM_ACCIDENT,
  DELFZIJL_FIRE,
  WINSUM_FIRE,
} from './support/messages';
import { launchApp } from './support/testApp';

async function launchSubscribedApp() {
  const pushSender = createRecordingSender();
  const { app, backend } = await launchApp({
    permission: 'Toestaan',
    pushSender,
  });

  /** Posts `messages` and returns the pushes once all deliveries have ended. */
  async function collectPushes(messages) {
    await backend.postMessages(messages);
    const pool = new Pool({ connectionString: backend.databaseUrl });
    await waitForEmptyQueues(pool).finally(() => pool.end());
    return pushSender.pushes.map(({ data }) => ({
      place: JSON.parse(data.incident).place,
      tone: data.tone,
    }));
  }
  return { app, collectPushes };
}

it('pushes only the favourite place, with the selected tone', async () => {
  const { app, collectPushes } = await launchSubscribedApp();
  await app.addFavorite('Winsum');
  await app.toggleSwitch('Alleen favorieten meldingen');
  await app.openTab('Instellingen');
  await Promise.all([
    app.waitForSubscription(({ tone }) => tone === 'pager'),
    app.selectRadio('Pieper'),
  ]);

  const pushes = await collectPushes([WINSUM_FIRE, DELFZIJL_FIRE]);

  expect(pushes).toEqual([{ place: 'Winsum', tone: 'pager' }]);
});

it('pushes no police incident when police is switched off', async () => {
  const { app, collectPushes } = await launchSubscribedApp();
  await app.openTab('Instellingen');
  await Promise.all([
    app.waitForSubscription(({ services }) => !services.includes('police')),
    app.toggleSwitch('Politie'),
  ]);

  const pushes = await collectPushes([APPINGEDAM_ACCIDENT, DELFZIJL_FIRE]);

  expect(pushes).toEqual([{ place: 'Delfzijl', tone: 'station' }]);
});
