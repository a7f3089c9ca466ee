import { screen } from '@testing-library/react-native';
import {
  advanceToNextPoll,
  launchApp,
  terminateApp,
} from '../support/appLifecycle';
import { listHaptics } from '../support/fakes';
import { expectNoText } from '../support/screenQueries';
import { storeIncidents } from '../support/serverData';
import { openTab, pressText } from '../support/userActions';

async function receivePriorities(priorities: (1 | 2 | 3 | null)[]) {
  priorities.forEach(priority => storeIncidents(1, { priority }));
  await advanceToNextPoll();
}

beforeEach(async () => {
  storeIncidents(1, { id: 'first', priority: 1 });
  await launchApp();
});

describe('a priority 1 incident on the Settings tab', () => {
  beforeEach(async () => {
    await openTab('Instellingen');
    await receivePriorities([1]);
  });

  it('gives a heavy haptic', () => {
    expect(listHaptics()).toEqual(['heavy']);
  });

  it('puts the badge on the Live tab', () => {
    expect(screen.getByRole('button', { name: /Live/ })).toHaveTextContent(
      /Nieuw/,
    );
  });

  it('clears the badge when Live is opened', async () => {
    await pressText('Nieuw');
    await openTab('Instellingen');

    expectNoText('Nieuw');
  });
});

it.each([
  [[2], 'heavy'],
  [[3], 'light'],
  [[null], 'light'],
  [[3, 1, 3], 'heavy'],
])('gives priorities %j one %s haptic', async (priorities, expectedHaptic) => {
  await receivePriorities(priorities);

  expect(listHaptics()).toEqual([expectedHaptic]);
});

it('gives no badge for an incident that arrived on Live', async () => {
  await receivePriorities([1]);

  await openTab('Zoeken');

  expectNoText('Nieuw');
});

it('gives no haptic for the first load of a launch', async () => {
  await terminateApp();
  storeIncidents(1, { priority: 1 });

  await launchApp();

  expect(listHaptics()).toEqual([]);
});

it('does not announce an update of a known incident', async () => {
  await openTab('Zoeken');
  storeIncidents(1, { id: 'first', priority: 1, capcodes: ['0401718'] });

  await advanceToNextPoll();

  expect(listHaptics()).toEqual([]);
  expectNoText('Nieuw');
});
