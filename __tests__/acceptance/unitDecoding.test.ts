import {
  launchApp,
  relaunchApp,
  setAirplaneMode,
} from '../support/appLifecycle';
import { fakes } from '../support/fakes';
import { expectNoText, expectText } from '../support/screenQueries';
import { storeIncidents } from '../support/serverData';
import { pressText } from '../support/userActions';

async function openDetailWithCapcode(capcode: string) {
  fakes.server.units = [
    {
      capcode: '0101001',
      vehicleNumber: null,
      unitName: 'Duikploeg',
      station: 'Testkazerne Noord',
      service: 'fire',
      vehicleType: 'Waterongevallenvoertuig',
    },
  ];
  storeIncidents(1, { capcodes: [capcode], vehicleNumbers: [] });
  await launchApp();
  await pressText('Melding 1');
}

it('shows the unit name and station instead of capcode 0101001', async () => {
  await openDetailWithCapcode('0101001');

  expectText('Duikploeg');
  expectText(/Testkazerne Noord/);
  expectNoText(/0101001/);
});

it('shows the vehicle type of the unit', async () => {
  await openDetailWithCapcode('0101001');

  expectText(/Waterongevallenvoertuig/i);
});

it('shows the code itself for an unknown capcode', async () => {
  await openDetailWithCapcode('0109999');

  expectText('0109999');
});

it('keeps the downloaded table for an offline launch', async () => {
  await openDetailWithCapcode('0101001');
  await setAirplaneMode(true);

  await relaunchApp();
  await pressText('Melding 1');

  expectText('Duikploeg');
});
