import { DAY_MS } from '@torenwacht/common/time';
import { createTestServer } from '../../server/test/testServer';
import { LIVE_SAMPLES, SAMPLE_HISTORY } from '../samples/sampleMessages';
import { postMessages } from './postMessages';
import { getNextSample, listStartupMessages, TEST_CALL } from './sampleTraffic';

async function startApiServer() {
  const { server } = await createTestServer();
  return server.listen({ host: '127.0.0.1', port: 0 });
}

it('sends the live samples in order and then starts over', async () => {
  const apiUrl = await startApiServer();

  for (const expectedSample of [...LIVE_SAMPLES, LIVE_SAMPLES[0]]) {
    const message = await getNextSample(apiUrl, new Date());
    expect(message).toMatchObject(expectedSample);
    await postMessages(apiUrl, [message]);
  }
});

it.each([
  { ageDays: 1, expectedCount: 1 },
  { ageDays: 3, expectedCount: SAMPLE_HISTORY.length + 1 },
])(
  'lists $expectedCount startup messages $ageDays days after the last run',
  async ({ ageDays, expectedCount }) => {
    const apiUrl = await startApiServer();
    const time = new Date(Date.now() - ageDays * DAY_MS);
    await postMessages(apiUrl, [{ ...TEST_CALL, time }]);

    expect(await listStartupMessages(apiUrl, new Date())).toHaveLength(
      expectedCount,
    );
  },
);
