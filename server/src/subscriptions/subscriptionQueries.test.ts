import { DAY_MS } from '@torenwacht/common/time';
import {
  createPushTestServer,
  WINSUM_FIRE,
} from '../../test/push/pushTestServer';
import { deleteIdleSubscriptions } from './subscriptionQueries';

describe('deleteIdleSubscriptions', () => {
  async function createAgedSubscription() {
    const api = await createPushTestServer();
    const subscription = await api.putSubscription();
    api.clock.advanceTime(100 * DAY_MS);
    const deleteAfterDays = (dayCount: number) =>
      deleteIdleSubscriptions(
        api.database,
        new Date(api.clock.getCurrentDate().getTime() + dayCount * DAY_MS),
      );
    return { api, subscription, deleteAfterDays };
  }

  it('deletes a record 180 days after its last renewal', async () => {
    const { api, subscription, deleteAfterDays } =
      await createAgedSubscription();

    await api.putSubscription(subscription);

    expect(await deleteAfterDays(180)).toBe(0);
    expect(await deleteAfterDays(181)).toBe(1);
  });

  it('deletes a record 180 days after its last accepted push', async () => {
    const { api, deleteAfterDays } = await createAgedSubscription();

    await api.deliverMessage(WINSUM_FIRE);

    expect(await deleteAfterDays(180)).toBe(0);
    expect(await deleteAfterDays(181)).toBe(1);
  });
});
