import { registerCleanup } from '../../../test/cleanup';
import { startTcpProxy } from '../../../test/tcpProxy';
import {
  connectTestDatabase,
  createEmptyTestDatabase,
} from '../../../test/testDatabase';
import { waitUntil } from '../../../test/waitUntil';
import { createLogger } from '../../logger';
import { createJobListener, notifyJobListeners } from './jobListener';

async function startListener() {
  const { url, database } = await createEmptyTestDatabase();
  const proxy = await startTcpProxy(url);
  const { pool } = connectTestDatabase(proxy.url);
  const onJobsQueued = jest.fn();
  const listener = createJobListener(
    pool,
    createLogger('silent'),
    onJobsQueued,
  );
  await listener.start();
  registerCleanup(listener.stop);
  return { database, proxy, onJobsQueued };
}

it("receives another connection's notification", async () => {
  const { database, onJobsQueued } = await startListener();

  await database.transaction().execute(notifyJobListeners);

  await waitUntil(() => onJobsQueued.mock.calls.length > 0);
  expect(onJobsQueued).toHaveBeenCalledTimes(1);
});

it('listens again after its connection was cut', async () => {
  const { database, proxy, onJobsQueued } = await startListener();

  proxy.disconnect();
  proxy.reconnect();

  await waitUntil(async () => {
    await notifyJobListeners(database);
    return onJobsQueued.mock.calls.length > 0;
  });
  expect(onJobsQueued).toHaveBeenCalled();
});
