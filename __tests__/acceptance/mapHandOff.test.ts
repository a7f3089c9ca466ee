import { Platform } from 'react-native';
import { launchApp } from '../support/appLifecycle';
import { fakes } from '../support/fakes';
import { expectText } from '../support/screenQueries';
import { storeIncidents } from '../support/serverData';
import { pressText } from '../support/userActions';

beforeEach(async () => {
  storeIncidents(1, { lat: 53.3316, lon: 6.5221 });
  await launchApp();
});

it.each([
  [
    'ios',
    'https://maps.apple.com/?ll=53.3316,6.5221&q=Tammingasingel%2C%20Winsum',
  ],
  ['android', 'geo:0,0?q=53.3316,6.5221(Tammingasingel%2C%20Winsum)'],
] as const)('opens the %s maps app at the pin', async (os, expectedUrl) => {
  const replacedOs = jest.replaceProperty(Platform, 'OS', os);
  await pressText('Melding 1');

  await pressText('Open in Kaarten');
  replacedOs.restore();

  expect(fakes.linkOpener.openUrl.mock.calls).toEqual([[expectedUrl]]);
});

it('says so when the phone has no maps app', async () => {
  fakes.linkOpener.openUrl.mockRejectedValue(new Error('No handler'));
  await pressText('Melding 1');

  await pressText('Open in Kaarten');

  expectText('Er is geen kaartenapp gevonden');
});
