import { DAY_MS, HOUR_MS, MINUTE_MS } from '@torenwacht/common/time';
import { advanceToNextPoll, launchApp } from '../support/appLifecycle';
import { countRequests } from '../support/fakes';

describe.each([
  ['GET /units', DAY_MS],
  ['GET /ads', HOUR_MS],
])('%s', (route, refreshIntervalMs) => {
  beforeEach(launchApp);

  it('is not repeated within its refresh interval', async () => {
    jest.setSystemTime(Date.now() + refreshIntervalMs - MINUTE_MS);

    await advanceToNextPoll();

    expect(countRequests(route)).toBe(1);
  });

  it('is repeated after its refresh interval', async () => {
    jest.setSystemTime(Date.now() + refreshIntervalMs);

    await advanceToNextPoll();

    expect(countRequests(route)).toBe(2);
  });
});
