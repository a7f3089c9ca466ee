import { subscriptionSchema } from '@torenwacht/common/subscription';
import { DAY_MS } from '@torenwacht/common/time';
import * as v from 'valibot';
import { createFakeClock } from '../../test/fakeClock';
import {
  BASE_TIME,
  listAllIncidents,
  storeMessages,
} from '../../test/incidentStore';
import { buildSubscription } from '../../test/push/buildSubscription';
import { createTestDatabase } from '../../test/testDatabase';
import { createTestServer } from '../../test/testServer';
import { saveSubscription } from '../subscriptions/subscriptionQueries';

it.each([
  ['keeps an incident for 30 days after receivedAt', 30 * DAY_MS, 1],
  ['deletes an older incident', 30 * DAY_MS + 1, 0],
])('%s', async (_, ageMs, expectedCount) => {
  const testDatabase = await createTestDatabase();
  const { database } = testDatabase;
  const clock = createFakeClock(BASE_TIME);
  await storeMessages(database, [{ offsetMs: -365 * DAY_MS }], clock);
  clock.advanceTime(ageMs);

  await createTestServer({ testDatabase, clock });

  expect(await listAllIncidents(database)).toHaveLength(expectedCount);
});

it('deletes an idle subscription', async () => {
  const testDatabase = await createTestDatabase();
  const clock = createFakeClock(BASE_TIME);
  const subscription = v.parse(subscriptionSchema, buildSubscription());
  await saveSubscription(
    testDatabase.database,
    subscription,
    clock.getCurrentDate(),
  );
  clock.advanceTime(365 * DAY_MS);

  const { pool } = await createTestServer({ testDatabase, clock });

  expect((await pool.query('TABLE subscriptions')).rows).toEqual([]);
});
