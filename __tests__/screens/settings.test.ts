import { fireEvent, screen } from '@testing-library/react-native';
import { SECOND_MS } from '@torenwacht/common/time';
import {
  advanceTime,
  getSyncedSubscription,
  relaunchApp,
  runAction,
} from '../support/appLifecycle';
import { countRequests, fakes } from '../support/fakes';
import { expectText, getText } from '../support/screenQueries';
import {
  launchOnTab,
  openTab,
  pressLabel,
  pressText,
} from '../support/userActions';

async function selectRefreshStep(stepIndex: number) {
  const slider = screen.getByLabelText('Nieuwe meldingen ophalen');
  await runAction(() => fireEvent(slider, 'valueChange', stepIndex));
}

beforeEach(() => launchOnTab('Instellingen'));

it.each([
  ['Brandweer', ['ambulance', 'police']],
  ['Ambulance', ['fire', 'police']],
  ['Politie', ['fire', 'ambulance']],
])('switches off %s', async (label, services) => {
  await pressLabel(label);

  expect(screen.getByLabelText(label)).not.toBeChecked();
  expect(await getSyncedSubscription()).toMatchObject({ services });
});

it('switches on favourites-only', async () => {
  await pressLabel('Alleen favorieten meldingen');

  expect(await getSyncedSubscription()).toMatchObject({ places: [] });
});

it.each([
  ['Kazernealarm', 'station'],
  ['Brandalarm', 'fire'],
  ['Algemeen alarm', 'general'],
  ['Pieper', 'pager'],
])('selects and previews %s', async (name, tone) => {
  await pressText(name);

  expect(fakes.tonePlayer.playTone.mock.calls).toEqual([[tone]]);
  expect(await getSyncedSubscription()).toMatchObject({ tone });
});

it.each([
  ['a second tap', () => pressText('Pieper')],
  ['leaving the tab', () => openTab('Live')],
])('stops the preview on %s', async (_name, interruptPreview) => {
  fakes.tonePlayer.playTone.mockReturnValue(new Promise(() => {}));
  await pressText('Pieper');

  await interruptPreview();

  expect(fakes.tonePlayer.stopTone).toHaveBeenCalledTimes(1);
});

it('reports a preview that cannot play', async () => {
  fakes.tonePlayer.playTone.mockRejectedValue(new Error('No audio'));

  await pressText('Pieper');

  expectText('De alarmtoon kan niet worden afgespeeld');
});

it('has six refresh steps', async () => {
  const labels = [];

  for (const stepIndex of [0, 1, 2, 3, 4, 5]) {
    await selectRefreshStep(stepIndex);
    labels.push(getText(screen.getByText(/^elke /)));
  }

  expect(labels).toEqual([
    'elke 30 s',
    'elke minuut',
    'elke 2 min',
    'elke 3 min',
    'elke 4 min',
    'elke 5 min',
  ]);
});

it('applies a new refresh interval to the next poll', async () => {
  await selectRefreshStep(1);
  await advanceTime(45 * SECOND_MS);
  expect(countRequests('GET /incidents')).toBe(1);

  await advanceTime(15 * SECOND_MS);

  expect(countRequests('GET /incidents')).toBe(2);
});

it('keeps the settings after a relaunch', async () => {
  await pressLabel('Politie');
  await pressText('Pieper');
  await selectRefreshStep(5);

  await relaunchApp();
  await openTab('Instellingen');

  expect(screen.getByLabelText('Politie')).not.toBeChecked();
  expect(screen.getByRole('radio', { name: 'Pieper' })).toBeChecked();
  expectText('elke 5 min');
});

it('shows the disclaimer and the version', () => {
  expectText(/niet voor operationeel gebruik/);
  expectText('Torenwacht 1.2.3');
});

it('links to the system settings', async () => {
  await pressText('Systeeminstellingen');

  expect(fakes.notificationSettings.openAppSettings).toHaveBeenCalledTimes(1);
});

it('reports system settings that do not open', async () => {
  const { openAppSettings } = fakes.notificationSettings;
  openAppSettings.mockRejectedValue(new Error('No activity'));

  await pressText('Systeeminstellingen');

  expectText('De systeeminstellingen kunnen niet worden geopend');
});

it.each([
  ['Uitleg en afkortingen', 'Sirene gehoord, geen melding?'],
  ['Privacy', 'Geen account, geen tracking'],
  ['Bronnen en licenties', /OpenStreetMap/],
])('opens "%s"', async (title, expectedText) => {
  await pressText(title);

  expectText(expectedText);
});
