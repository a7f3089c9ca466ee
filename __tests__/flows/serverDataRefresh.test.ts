import { DAY_MS, HOUR_MS, MINUTE_MS } from '@torenwacht/common/time';
import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';
import { buildUnit } from '../../dev/fixtures/buildUnit';
import { advanceToNextPoll, launchApp } from '../support/appLifecycle';
import { countRequests, fakes } from '../support/fakes';
import { expectText } from '../support/screenQueries';
import { storeIncidents } from '../support/serverData';
import { pressText } from '../support/userActions';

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

it('prefers a downloaded unit to the bundled one with its capcode', async () => {
  const { capcode } = BUNDLED_UNITS.find(unit => unit.capcode !== null);
  fakes.server.units = [buildUnit({ capcode, unitName: 'Blusrobot' })];
  storeIncidents(1, { capcodes: [capcode], vehicleNumbers: [] });
  await launchApp();

  await pressText('Melding 1');

  expectText('Blusrobot');
});
