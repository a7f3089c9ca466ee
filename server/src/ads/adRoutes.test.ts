import type { FastifyInstance } from 'fastify';
import { Registry } from 'prom-client';
import { writeTemporaryFile } from '../../test/temporaryFile';
import { createTestServer } from '../../test/testServer';
import { SAFETY_TIPS } from './safetyTips';

const REPORT = { adId: 'tip-chimney', reason: 'irrelevant' };

function postReport(server: FastifyInstance, body: object) {
  return server.inject({ method: 'POST', url: '/ads/report', body });
}

describe('GET /ads', () => {
  it('offers the safety tips without ADS_FILE', async () => {
    const { server } = await createTestServer();

    expect((await server.inject('/ads')).json()).toEqual(SAFETY_TIPS);
  });

  it('offers only the ads in ADS_FILE', async () => {
    const ads = [
      { id: 'a', advertiser: 'Bakker', title: 'Koek', body: 'Vers' },
    ];
    const ADS_FILE = await writeTemporaryFile(JSON.stringify(ads));
    const { server } = await createTestServer({ environment: { ADS_FILE } });

    expect((await server.inject('/ads')).json()).toMatchObject(ads);
  });
});

describe('POST /ads/report', () => {
  it.each([
    [REPORT, 204],
    [{ ...REPORT, adId: 'unknown' }, 404],
    [{ ...REPORT, reason: 'unknown' }, 400],
  ])('answers %j with %i', async (body, expectedStatus) => {
    const { server } = await createTestServer();

    expect((await postReport(server, body)).statusCode).toBe(expectedStatus);
  });

  it('shows the number of reports in the metrics', async () => {
    const metricsRegistry = new Registry();
    const { server } = await createTestServer({ metricsRegistry });

    await postReport(server, REPORT);
    await postReport(server, REPORT);

    expect(await metricsRegistry.metrics()).toContain(
      'torenwacht_ad_reports{ad="tip-chimney",reason="irrelevant"} 2',
    );
  });

  it('answers 429 after 30 reports in a minute', async () => {
    const { server } = await createTestServer();
    for (let index = 0; index < 30; index += 1) {
      await postReport(server, REPORT);
    }

    expect((await postReport(server, REPORT)).statusCode).toBe(429);
  });
});
